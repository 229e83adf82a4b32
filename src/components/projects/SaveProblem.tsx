import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { flushSaves } from "@/store/autosave";
import { useProjectsStore } from "@/store/projectsStore";
import { COLUMN_WIDTH, space } from "@/theme/theme";
import { Notice } from "../Notice";

/** Lies below every screen for as long as a save is failing. */
export function SaveProblem(): ReactElement | null {
  const problem = useProjectsStore((state) => state.problem);
  if (!problem) return null;
  return (
    <SafeAreaView edges={["bottom", "left", "right"]} style={styles.bar}>
      <Notice
        tone="error"
        text={problem}
        action={{ label: "Retry", onPress: flushSaves }}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
    padding: space.sm,
  },
});
