import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme/theme";

interface ButtonRowProps {
  children: ReactNode;
}

export function ButtonRow({ children }: ButtonRowProps): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
});
