import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { space } from "@/theme/theme";

interface ChipRowProps {
  label: string;
  role?: "radiogroup" | "group";
  /** One line that scrolls sideways, in place of wrapping. */
  scrolls?: boolean;
  children: ReactNode;
}

export function ChipRow({
  label,
  role = "radiogroup",
  scrolls = false,
  children,
}: ChipRowProps): ReactElement {
  const row = (
    <View
      role={role}
      aria-label={label}
      style={[styles.row, !scrolls && styles.wraps]}
    >
      {children}
    </View>
  );
  if (!scrolls) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
    >
      {row}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", columnGap: space.sm },
  wraps: { flexWrap: "wrap" },
  scroller: { flexGrow: 0 },
});
