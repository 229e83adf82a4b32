import type { ReactElement } from "react";
import type { Label } from "@/mix/schema/label";
import { toFrame } from "@/mix/time";
import { changeLabel } from "@/store/labels/edits";
import { showLabel } from "@/store/labels/labelStore";
import { useMixStore } from "@/store/mixStore";
import { usePlaybackStore } from "@/store/playbackStore";
import { RangePicker } from "./RangePicker";

export function RangePage({ label }: { label: Label }): ReactElement {
  const cuts = useMixStore((state) => state.mix.cuts);
  const currentCut = (): number => {
    const { frame } = usePlaybackStore.getState();
    return Math.max(
      0,
      cuts.filter((cut) => toFrame(cut.startSec) <= frame).length - 1,
    );
  };
  return (
    <RangePicker
      range={label}
      cuts={cuts}
      currentCut={currentCut}
      onChange={(range, tapped) => {
        const cut = cuts[tapped];
        changeLabel(label.id, range);
        showLabel(label.id, cut && toFrame((cut.startSec + cut.endSec) / 2));
      }}
    />
  );
}
