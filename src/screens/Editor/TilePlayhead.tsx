import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { toFrame } from "@/mix/time";
import { usePlaybackStore } from "@/store/playbackStore";
import { colours } from "@/theme/colours";
import { offsetIn, type Tile } from "./tileLayout";

interface TilePlayheadProps {
  tile: Tile;
}

/** Each tile draws the playhead while it holds it, so a frame redraws only this. */
export function TilePlayhead({ tile }: TilePlayheadProps): ReactElement | null {
  const { startSec, endSec } = tile.cut;
  const x = usePlaybackStore(({ frame }) =>
    frame >= toFrame(startSec) && frame < toFrame(endSec)
      ? offsetIn(tile, frame)
      : null,
  );
  if (x === null) return null;
  return (
    <View
      testID="playhead"
      style={[styles.line, { transform: [{ translateX: x }] }]}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    position: "absolute",
    top: 4,
    bottom: 0,
    width: 2,
    borderRadius: 1,
    backgroundColor: colours.danger,
    pointerEvents: "none",
  },
});
