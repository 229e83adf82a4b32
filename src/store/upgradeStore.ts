import { create } from "zustand";

interface UpgradeState {
  /** Why the Upgrade sheet is open, as a sentence; null when it is closed. */
  reason: string | null;
}

export const useUpgradeStore = create<UpgradeState>(() => ({ reason: null }));

export const offerUpgrade = (reason: string): void =>
  useUpgradeStore.setState({ reason });

export const closeUpgrade = (): void =>
  useUpgradeStore.setState({ reason: null });
