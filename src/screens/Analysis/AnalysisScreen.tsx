import type { ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import { EmptyState } from "@/components/EmptyState";
import { JobProgress } from "@/components/JobProgress";
import { Screen } from "@/components/Screen";
import { useAnalysis } from "./useAnalysis";

export function AnalysisScreen(): ReactElement {
  const { state, retry, leave } = useAnalysis();
  return state.phase === "failed" ? (
    <Screen
      title="Analysis"
      footer={<ActionButton label="Try again" onPress={retry} />}
    >
      <EmptyState
        icon="alert-circle-outline"
        title="The mix was not made"
        text={`${state.message} Your choices are kept.`}
      />
    </Screen>
  ) : (
    <Screen
      title="Analysis"
      footer={<ActionButton kind="plain" label="Cancel" onPress={leave} />}
    >
      <JobProgress
        title="Cutting to the beat"
        detail="Listening to the song and finding the best moments."
        fraction={state.fraction}
      />
    </Screen>
  );
}
