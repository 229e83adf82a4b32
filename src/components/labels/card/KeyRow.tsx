import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { colours } from "@/theme/colours";
import { TARGET } from "@/theme/theme";
import { Icon } from "../../Icon";
import { SIDEWAYS } from "../sideways";

interface KeyRowProps {
  label: string;
  role?: "radiogroup" | "tablist";
  /** How far along the chosen key lies, from 0 to 1. It starts in view. */
  chosenAt?: number;
  children: ReactNode;
}

/** Takes the rest of a row, and shows when there is more to scroll to. */
export function KeyRow({
  label,
  role = "radiogroup",
  chosenAt = 0,
  children,
}: KeyRowProps): ReactElement {
  const list = useRef<ScrollView>(null);
  const [firstChosenAt] = useState(chosenAt);
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrolled, setScrolled] = useState(0);

  useEffect(() => {
    const x = firstChosenAt * contentWidth + TARGET - width;
    if (width && x > 0) list.current?.scrollTo({ x, animated: false });
  }, [firstChosenAt, contentWidth, width]);

  return (
    <View style={styles.row}>
      <ScrollView
        {...SIDEWAYS}
        ref={list}
        role={role}
        aria-label={label}
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.x)}
      >
        {children}
      </ScrollView>
      {contentWidth - width - scrolled > 4 && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={styles.more}
          onPress={() =>
            list.current?.scrollTo({ x: scrolled + width - TARGET })
          }
        >
          <Icon name="chevron-right" size={16} colour={colours.quiet} />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, overflow: "hidden" },
  more: {
    position: "absolute",
    top: 0,
    right: -2,
    bottom: 0,
    justifyContent: "center",
    backgroundColor: colours.surface,
    boxShadow: `0 0 8px 6px ${colours.surface}`,
  },
});
