import { useEffect, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { oneLine } from "@/mix/labels/text";
import { useCardStore } from "@/store/labels/cardStore";
import { radius } from "@/theme/theme";
import { commandsFor } from "./layer/commands";
import { DragGuides } from "./layer/DragGuides";
import { Selection } from "./layer/Selection";
import { useLabelGesture } from "./layer/useLabelGesture";
import { useSelectedLabel } from "./useLabels";

/** Lies over the picture, where the engine draws the labels, and handles them. */
export function LabelLayer(): ReactElement {
  const [picture, setPicture] = useState({ width: 1, height: 1 });
  const { gesture, guides } = useLabelGesture(picture);
  const isTyping = useCardStore((state) => state.card !== null);
  const selected = useSelectedLabel();
  const handled = isTyping ? undefined : selected;
  const layer = useRef<View>(null);

  // When the card closes, a keyboard goes on with the label that was in it.
  useEffect(() => {
    const view = layer.current;
    if (isTyping) return () => view?.focus();
  }, [isTyping]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={layer}
        role="group"
        aria-label={
          handled
            ? `Selected label: ${oneLine(handled.text)}`
            : "Labels on the picture"
        }
        collapsable={false}
        onLayout={({ nativeEvent }) => setPicture(nativeEvent.layout)}
        style={[styles.layer, handled && styles.withoutFocusRing]}
        {...(isTyping ? {} : commandsFor(handled?.id))}
      >
        {guides && <DragGuides {...guides} />}
        {handled && (
          <Selection label={handled} picture={picture} guides={guides} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    overflow: "hidden",
    borderRadius: radius.card,
  },
  withoutFocusRing: { outlineWidth: 0, outlineStyle: "solid" },
});
