import { useMemo } from "react";
import { limitOf, pickCount } from "@/mix/picks";
import { useTier } from "@/store/entitlementStore";
import { useMixStore } from "@/store/mixStore";
import { usePickingStore } from "@/store/picking";

export interface PickMark {
  /** In pick order, from 1. */
  place: number;
  isPending: boolean;
}

interface Picks {
  /** By asset id. */
  marks: Map<string, PickMark>;
  /** The counts against the tier's limits. */
  tally: string;
  isBusy: boolean;
}

export function usePicks(): Picks {
  const media = useMixStore((state) => state.mix.media);
  const pending = usePickingStore((state) => state.pending);
  const tier = useTier();
  return useMemo(() => {
    const picks = [
      ...media.map(({ assetId, kind }) => ({ id: assetId, kind })),
      ...pending.map(({ asset }) => asset),
    ];
    const marks = new Map(
      picks.map(({ id }, index) => [
        id,
        { place: index + 1, isPending: index >= media.length },
      ]),
    );
    const tally = (["video", "photo"] as const)
      .map((kind) => pickCount(picks, kind, limitOf(tier, kind)))
      .join(" · ");
    return { marks, tally, isBusy: pending.length > 0 };
  }, [media, pending, tier]);
}
