import { create } from "zustand";
import type { Cut } from "@/mix/schema/cut";
import { useMixStore } from "./mixStore";

interface OverwriteState {
  /** What to do once the person has chosen between Overwrite and Keep. */
  waiting: (() => void) | null;
}

export const useOverwriteStore = create<OverwriteState>(() => ({
  waiting: null,
}));

export const hasOwnFilter = (cut: Cut): boolean => cut.filterId !== null;

/** Runs a change of the whole mix's filter, asking first if cuts have their own. */
export function afterOverwriteChoice(change: () => void): void {
  if (useMixStore.getState().mix.cuts.some(hasOwnFilter))
    useOverwriteStore.setState({ waiting: change });
  else change();
}

export const chooseGlobalFilter = (globalFilterId: string): void =>
  afterOverwriteChoice(() =>
    useMixStore.getState().editProject({ globalFilterId }),
  );

export function answerOverwrite(answer: "overwrite" | "keep" | "cancel"): void {
  const { waiting } = useOverwriteStore.getState();
  useOverwriteStore.setState({ waiting: null });
  if (answer === "cancel") return;
  waiting?.();
  if (answer === "keep") return;
  useMixStore.getState().edit(({ cuts }) => ({
    cuts: cuts.map((cut) => ({ ...cut, filterId: null })),
  }));
}
