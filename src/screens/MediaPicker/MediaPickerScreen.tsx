import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, Text, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { Chip } from "@/components/Chip";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { StepHeading } from "@/components/StepHeading";
import { useAddingStore } from "@/store/addingFiles";
import { dismissRefusals, usePickingStore } from "@/store/picking";
import { colours } from "@/theme/colours";
import { radius, space, type } from "@/theme/theme";
import { LibraryContent } from "./LibraryContent";
import { PickTray } from "./PickTray";
import { useLibrary } from "./useLibrary";
import { useOwnFiles } from "./useOwnFiles";
import { usePicks } from "./usePicks";

export function MediaPickerScreen(): ReactElement {
  const { navigate } = useNavigation();
  const library = useLibrary();
  const { picks, marks, tally } = usePicks();
  const { choose, isDragOver } = useOwnFiles();
  const waiting = useAddingStore((state) => state.waiting);
  const refusals = usePickingStore((state) => state.refusals);
  const access = library.listing?.access;
  const isReading =
    waiting > 0 || picks.some(({ state }) => state === "pending");
  const hasAnyReady = picks.some(({ state }) => state === "ready");
  const footer = (
    <>
      {picks.length > 0 && <PickTray picks={picks} />}
      <Text role="status" style={styles.tally}>
        {waiting > 0 ? `Adding files, ${waiting} to go` : tally}
      </Text>
      <ActionButton
        label="Next"
        disabled={isReading || !hasAnyReady}
        onPress={() => navigate("SongPicker")}
      />
    </>
  );
  if (access === "denied") {
    return (
      <Screen title="Clips">
        <LibraryContent library={library} marks={marks} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Clips"
      actions={
        choose && <Chip icon="plus" label="Add files" onPress={choose} />
      }
      footer={footer}
    >
      <View style={styles.top}>
        <StepHeading
          step={1}
          title="Pick your moments"
          hint="Tap to pick. Hold to play a clip."
        />
        {access === "limited" && (
          <Notice
            tone="info"
            text="Only the items that you have allowed are shown."
            action={{ label: "Allow more", onPress: library.allowMore }}
          />
        )}
        {refusals.length > 0 && (
          <ScrollView style={styles.refusals}>
            <Notice
              tone="error"
              text={refusals.join("\n")}
              onDismiss={dismissRefusals}
            />
          </ScrollView>
        )}
      </View>
      <LibraryContent library={library} marks={marks} />
      {isDragOver && (
        <View style={styles.dropZone}>
          <EmptyState
            icon="tray-arrow-down"
            title="Drop to add"
            text="Your files stay on this device."
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  refusals: { maxHeight: 140 },
  tally: { ...type.quiet, textAlign: "center", fontVariant: ["tabular-nums"] },
  dropZone: {
    position: "absolute",
    inset: space.sm,
    pointerEvents: "none",
    borderRadius: radius.dialog,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colours.accent,
    backgroundColor: colours.background,
  },
});
