import { useEffect, useRef, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, Text } from "react-native";
import { clamp } from "@/mix/math";
import { useLabelStore } from "@/store/labels/labelStore";
import { space, TARGET, type } from "@/theme/theme";
import { useLabels } from "../useLabels";
import { LabelRow } from "./LabelRow";

/** The label in front comes first. The selected row is kept in view. */
export function LabelList(): ReactElement {
  const labels = [...useLabels()].reverse();
  const selectedId = useLabelStore((state) => state.selectedId);
  const index = labels.findIndex(({ id }) => id === selectedId);
  const list = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (index < 0 || !height) return;
    const top = index * TARGET;
    const y = clamp(scrolled.current, top + TARGET - height, top);
    list.current?.scrollTo({ y, animated: false });
  }, [index, height]);

  if (labels.length === 0)
    return (
      <Text style={styles.empty}>
        Put a title, a caption or an emoji on your mix. Then drag it into place
        and make it move.
      </Text>
    );
  return (
    <ScrollView
      ref={list}
      role="list"
      aria-label="Labels"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) =>
        (scrolled.current = nativeEvent.contentOffset.y)
      }
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {labels.map((label) => (
        <LabelRow
          key={label.id}
          label={label}
          isSelected={label.id === selectedId}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  empty: {
    ...type.quiet,
    maxWidth: 300,
    margin: "auto",
    padding: space.md,
    textAlign: "center",
  },
});
