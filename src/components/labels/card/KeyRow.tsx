import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

interface KeyRowProps {
  label: string;
  role?: "radiogroup" | "tablist";
  children: ReactNode;
}

/** Takes the rest of a row, and scrolls without closing the keyboard. */
export function KeyRow({
  label,
  role = "radiogroup",
  children,
}: KeyRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role={role}
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { flex: 1 } });
