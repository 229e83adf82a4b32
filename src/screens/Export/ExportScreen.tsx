import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import { EmptyState } from "@/components/EmptyState";
import { JobProgress } from "@/components/JobProgress";
import { Screen } from "@/components/Screen";
import { cancelExport, startExport, useExportStore } from "@/store/exportStore";
import { FinishedMix } from "./FinishedMix";

export function ExportScreen(): ReactElement {
  const { goBack } = useNavigation();
  const state = useExportStore();
  useEffect(() => {
    void startExport();
    return cancelExport;
  }, []);

  if (state.phase === "done") return <FinishedMix file={state.file} />;
  if (state.phase === "failed")
    return (
      <Screen
        title="Export"
        footer={<ActionButton label="Try again" onPress={startExport} />}
      >
        <EmptyState
          icon="alert-circle-outline"
          title="The mix was not exported"
          text={state.message}
        />
      </Screen>
    );
  return (
    <Screen
      title="Export"
      footer={<ActionButton kind="plain" label="Cancel" onPress={goBack} />}
    >
      <JobProgress
        title="Making your video"
        detail="Keep Beatcut open until it is done."
        fraction={state.fraction}
      />
    </Screen>
  );
}
