import type { ReactElement } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";
import type { Guides } from "@/mix/labels/gesture";
import { COVERED } from "@/mix/labels/placement";
import { useMixStore } from "@/store/mixStore";
import { colours } from "@/theme/colours";

const percent = (fraction: number): DimensionValue => `${100 * fraction}%`;

/** The zones that story apps cover, and the lines that a label has met. */
export function DragGuides({ upright, level }: Guides): ReactElement {
  const covered = COVERED[useMixStore((state) => state.mix.project.format)];
  const [top, bottom, side] = [covered.top, covered.bottom, covered.side].map(
    percent,
  );
  return (
    <View testID="safe-zones" style={styles.guides}>
      <View style={[styles.covered, { top: 0, height: top }]} />
      <View style={[styles.covered, { bottom: 0, height: bottom }]} />
      <View style={[styles.safe, { top, bottom, left: side, right: side }]} />
      {upright && <View testID="guide-upright" style={styles.upright} />}
      {level && <View testID="guide-level" style={styles.level} />}
    </View>
  );
}

const LINE = { position: "absolute", backgroundColor: colours.label } as const;

const styles = StyleSheet.create({
  guides: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  covered: {
    position: "absolute",
    width: "100%",
    backgroundColor: colours.scrim,
  },
  safe: {
    position: "absolute",
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colours.onPrimary,
    opacity: 0.55,
  },
  upright: { ...LINE, left: "50%", marginLeft: -1, width: 2, height: "100%" },
  level: { ...LINE, top: "50%", marginTop: -1, width: "100%", height: 2 },
});
