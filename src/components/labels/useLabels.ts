import { useMemo } from "react";
import { labelsForTier } from "@/mix/labels/ranges";
import type { Label } from "@/mix/schema/label";
import { useTier } from "@/store/entitlementStore";
import { useLabelStore } from "@/store/labels/labelStore";
import { useMixStore } from "@/store/mixStore";

/** From back to front, with the ranges that the tier allows. */
export function useLabels(): Label[] {
  const labels = useMixStore((state) => state.mix.labels);
  const tier = useTier();
  return useMemo(() => labelsForTier(labels, tier), [labels, tier]);
}

export function useSelectedLabel(): Label | undefined {
  const selectedId = useLabelStore((state) => state.selectedId);
  return useLabels().find(({ id }) => id === selectedId);
}
