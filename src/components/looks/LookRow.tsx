import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { space, type } from "@/theme/theme";
import { Section } from "../Section";

interface LookRowProps {
  caption: string;
  /** Puts the caption beside the chips, where it would be above them. */
  compact: boolean;
  children: ReactNode;
}

export function LookRow({ compact, ...row }: LookRowProps): ReactElement {
  if (!compact) return <Section {...row} />;
  return (
    <View style={styles.row}>
      <Text style={styles.caption}>{row.caption}</Text>
      <View style={styles.chips}>{row.children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: space.md },
  caption: { ...type.quiet, minWidth: 80, paddingRight: space.xs },
  chips: { flex: 1 },
});
