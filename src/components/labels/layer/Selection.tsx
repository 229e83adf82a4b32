import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Size } from "@/mix/geometry";
import type { Guides } from "@/mix/labels/gesture";
import { boxOf } from "@/mix/labels/placement";
import { frameAround, HANDLE_RADIUS, handlesOf } from "@/mix/labels/targets";
import { isInRange } from "@/mix/labels/timing";
import type { Label } from "@/mix/schema/label";
import { heldIdOf, useLabelStore } from "@/store/labels/labelStore";
import { useMixStore } from "@/store/mixStore";
import { usePlaybackStore } from "@/store/playbackStore";
import { colours } from "@/theme/colours";
import { Icon } from "../../Icon";

const ICONS = {
  remove: "close",
  edit: "pencil",
  resize: "arrow-top-left-bottom-right",
} as const;

interface SelectionProps {
  label: Label;
  picture: Size;
  guides: Guides | null;
}

/** The frame and handles of the selected label. The layer takes their touches. */
export function Selection({
  label,
  picture,
  guides,
}: SelectionProps): ReactElement | null {
  const cuts = useMixStore((state) => state.mix.cuts);
  const inRange = usePlaybackStore(({ frame }) =>
    isInRange(label, cuts, frame),
  );
  const state = useLabelStore();
  const bounds = state.bounds[label.id];
  if (!bounds || !(inRange || heldIdOf(state))) return null;

  const box = boxOf(state.moving ?? label, bounds, picture);
  const { x, y, width, height, rotation } = frameAround(box);
  return (
    <>
      <View
        testID="selection"
        style={[
          styles.frame,
          guides?.rightAngle && styles.squared,
          { left: x - width / 2, top: y - height / 2, width, height },
          { transform: [{ rotate: `${rotation}deg` }] },
        ]}
      />
      {handlesOf(box, picture).map(({ handle, x, y }) => (
        <View
          key={handle}
          testID={`handle-${handle}`}
          style={[
            styles.handle,
            handle === "resize" && styles.resize,
            guides && handle !== "resize" && styles.hidden,
            { left: x - HANDLE_RADIUS, top: y - HANDLE_RADIUS },
          ]}
        >
          <Icon
            name={ICONS[handle]}
            size={13}
            colour={
              handle === "resize" ? colours.onPrimary : colours.background
            }
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    borderWidth: 1.5,
    borderRadius: 6,
    borderColor: colours.onPrimary,
    outlineWidth: 1,
    outlineStyle: "solid",
    outlineColor: colours.scrim,
  },
  squared: { borderColor: colours.label },
  handle: {
    position: "absolute",
    width: 2 * HANDLE_RADIUS,
    height: 2 * HANDLE_RADIUS,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: HANDLE_RADIUS,
    backgroundColor: colours.onPrimary,
    boxShadow: `0 1px 3px ${colours.scrim}`,
  },
  resize: { backgroundColor: colours.primary },
  hidden: { opacity: 0 },
});
