import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { colours } from "@/theme/colours";
import { space, type } from "@/theme/theme";

interface ProgressLineProps {
  text: string;
  fraction: number;
}

export function ProgressLine({
  text,
  fraction,
}: ProgressLineProps): ReactElement {
  const percent = Math.floor(100 * fraction);
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        <Text numberOfLines={1} style={styles.text}>
          {text}
        </Text>
        <Text style={type.time}>{percent}%</Text>
      </View>
      <View style={styles.track}>
        <ProgressBar
          aria-label={text}
          aria-valuenow={percent}
          animatedValue={fraction}
          color={colours.accent}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.xs },
  words: { flexDirection: "row", alignItems: "center", gap: space.sm },
  text: { ...type.quiet, flex: 1, color: colours.text },
  track: { height: 4 },
});
