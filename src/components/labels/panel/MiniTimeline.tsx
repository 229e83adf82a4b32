import type { ReactElement } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";
import { rangeName, type LabelRange } from "@/mix/labels/ranges";
import { spanOf } from "@/mix/labels/timing";
import { contentFrames } from "@/mix/scene";
import { useMixStore } from "@/store/mixStore";
import { usePlaybackStore } from "@/store/playbackStore";
import { colours } from "@/theme/colours";

const share = (frames: number, total: number): DimensionValue =>
  `${(100 * Math.min(frames, total)) / Math.max(1, total)}%`;

function Playhead({ total }: { total: number }): ReactElement {
  const frame = usePlaybackStore((state) => state.frame);
  return <View style={[styles.playhead, { left: share(frame, total) }]} />;
}

interface MiniTimelineProps {
  range: LabelRange;
  /** It redraws on every frame, so keep it to one timeline at a time. */
  showsPlayhead?: boolean;
}

/** Where in the mix a label shows. */
export function MiniTimeline({
  range,
  showsPlayhead,
}: MiniTimelineProps): ReactElement {
  const cuts = useMixStore((state) => state.mix.cuts);
  const { start, end } = spanOf(range, cuts);
  const total = contentFrames(cuts);
  return (
    <View
      role="img"
      aria-label={`Shows on: ${rangeName(range, cuts.length)}`}
      style={styles.track}
    >
      <View
        testID="mini-span"
        style={[
          styles.span,
          { left: share(start, total), width: share(end - start, total) },
        ]}
      />
      {showsPlayhead && <Playhead total={total} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: 3, backgroundColor: colours.raised[3] },
  span: {
    position: "absolute",
    height: "100%",
    minWidth: 2,
    borderRadius: 3,
    backgroundColor: colours.label,
  },
  playhead: {
    position: "absolute",
    top: -2,
    bottom: -2,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colours.onPrimary,
  },
});
