import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { TIER_IDS, type Tier } from "@/mix/tiers";
import type { Entitlement } from "@/services/billing/types";
import { storedAs } from "./stored";

interface EntitlementState {
  /** The last one that the store verified. */
  entitlement: Entitlement;
}

const stateSchema = z.object({
  entitlement: z.object({
    tier: z.enum(TIER_IDS),
    productId: z.string().nullable(),
    verifiedAt: z.iso.datetime(),
  }),
});

export const useEntitlementStore = create<EntitlementState>()(
  persist(
    (): EntitlementState => ({
      entitlement: {
        tier: "free",
        productId: null,
        verifiedAt: new Date(0).toISOString(),
      },
    }),
    storedAs<EntitlementState>("entitlement", stateSchema),
  ),
);

export const useTier = (): Tier =>
  useEntitlementStore((state) => state.entitlement.tier);

export const currentTier = (): Tier =>
  useEntitlementStore.getState().entitlement.tier;
