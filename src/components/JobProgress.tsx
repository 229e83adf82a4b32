import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { useStayAwake } from "@/hooks/useStayAwake";
import { colours } from "@/theme/colours";
import { space, type } from "@/theme/theme";

interface JobProgressProps {
  title: string;
  detail: string;
  fraction: number;
}

/** Fills a screen while a long job runs, and keeps the screen on. */
export function JobProgress({
  title,
  detail,
  fraction,
}: JobProgressProps): ReactElement {
  useStayAwake();
  const percent = Math.floor(100 * fraction);
  return (
    <View style={styles.job}>
      <Text style={styles.percent}>{percent}%</Text>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.track}>
        <ProgressBar
          aria-label={title}
          aria-valuenow={percent}
          animatedValue={fraction}
          color={colours.accent}
          style={styles.bar}
        />
      </View>
      <Text style={styles.detail}>{detail}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  job: { flex: 1, justifyContent: "center", gap: space.md, padding: space.xl },
  percent: {
    ...type.title,
    fontSize: 56,
    fontVariant: ["tabular-nums"],
    textAlign: "center",
  },
  title: { ...type.heading, textAlign: "center" },
  track: { height: 8 },
  bar: { height: 8, borderRadius: 4, backgroundColor: colours.raised[1] },
  detail: { ...type.quiet, textAlign: "center" },
});
