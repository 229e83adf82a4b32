import { useMemo } from "react";
import { limitOf, pickCount } from "@/mix/picks";
import { useTier } from "@/store/entitlementStore";
import { useMixStore } from "@/store/mixStore";
import { picksOf, usePickingStore, type Picked } from "@/store/picking";

export interface PickMark {
  /** In pick order, from 1. */
  place: number;
  isPending: boolean;
}

interface Picks {
  picks: Picked[];
  /** By asset id. */
  marks: Map<string, PickMark>;
  /** The counts against the tier's limits. */
  tally: string;
}

export function usePicks(): Picks {
  const media = useMixStore((state) => state.mix.media);
  const pending = usePickingStore((state) => state.pending);
  const tier = useTier();
  return useMemo(() => {
    const picks = picksOf(media, pending);
    const marks = new Map(
      picks.map(({ asset, state }, index) => [
        asset.id,
        { place: index + 1, isPending: state === "pending" },
      ]),
    );
    const assets = picks.map(({ asset }) => asset);
    const tally = (["video", "photo"] as const)
      .map((kind) => pickCount(assets, kind, limitOf(tier, kind)))
      .join(" · ");
    return { picks, marks, tally };
  }, [media, pending, tier]);
}
