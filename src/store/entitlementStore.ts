import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Tier } from "@/mix/tiers";
import type { Entitlement } from "@/services/billing/types";

interface EntitlementState {
  entitlement: Entitlement;
}

export const useEntitlementStore = create<EntitlementState>()(
  persist(
    (): EntitlementState => ({
      entitlement: {
        tier: "free",
        productId: null,
        verifiedAt: new Date(0).toISOString(),
      },
    }),
    {
      name: "entitlement",
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);

export const useTier = (): Tier =>
  useEntitlementStore((state) => state.entitlement.tier);

export const currentTier = (): Tier =>
  useEntitlementStore.getState().entitlement.tier;
