import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useShallow } from "zustand/shallow";
import { planNotes } from "@/mix/plan/planNotes";
import { useTier } from "@/store/entitlementStore";
import { useMixStore } from "@/store/mixStore";
import { usePlanningStore } from "@/store/planning";
import { space } from "@/theme/theme";
import { Notice } from "../Notice";

/** Takes no room when there is nothing to say. */
export function PlanNotices(): ReactElement | null {
  const plan = useMixStore(
    useShallow(({ mix: { media, cuts, beatMap } }) => ({
      media,
      cuts,
      beatMap,
    })),
  );
  const { study, problem, isStudying } = usePlanningStore();
  const [dismissed, setDismissed] = useState<string[]>([]);
  const notes = planNotes(plan, study?.skipped ?? [], useTier()).filter(
    ({ topic }) => !dismissed.includes(topic),
  );
  if (notes.length === 0 && !problem && !isStudying) return null;
  return (
    <ScrollView style={styles.scroller} contentContainerStyle={styles.notices}>
      {isStudying && <Notice tone="info" text="Finding the best moments…" />}
      {problem && (
        <Notice
          tone="error"
          text={problem}
          onDismiss={() => usePlanningStore.setState({ problem: null })}
        />
      )}
      {notes.map(({ topic, text }) => (
        <Notice
          key={topic}
          tone={topic === "skipped" ? "caution" : "info"}
          text={text}
          onDismiss={() => setDismissed([...dismissed, topic])}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: 140,
    marginBottom: space.sm,
  },
  notices: { gap: space.xs, paddingHorizontal: space.md },
});
