import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, Text } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { Choice } from "@/components/Choice";
import { Favourites } from "@/components/favourites/Favourites";
import { LookPickers } from "@/components/looks/LookPickers";
import { FORMATS, FRAMINGS } from "@/components/frameOptions";
import { ResolutionChoice } from "@/components/ResolutionChoice";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { StepHeading } from "@/components/StepHeading";
import { useIsPhone } from "@/hooks/useIsPhone";
import { pickSummary } from "@/mix/picks";
import type { Settings } from "@/mix/schema/settings";
import { editDraft, rememberSettings } from "@/store/drafts";
import { useMixStore } from "@/store/mixStore";
import { space, type } from "@/theme/theme";
import { LengthChoice } from "./LengthChoice";
import { StrictTimelineSwitch } from "./StrictTimelineSwitch";

const FRAMING_HINTS: Record<Settings["framing"], string> = {
  fill: "Crops each clip to the format and follows the action.",
  whole: "Shows all of each clip, over a blurred copy of it.",
};

const change = (settings: Partial<Settings>): void =>
  editDraft(({ project }) => ({ project: { ...project, ...settings } }));

export function OptionsScreen(): ReactElement {
  const { navigate } = useNavigation();
  const { project, media, song } = useMixStore((state) => state.mix);
  // A landscape mix from the Editor needs a way back to portrait, on a phone too.
  const offersFormats = !useIsPhone() || project.format === "16:9";
  const start = (): void => {
    rememberSettings();
    navigate("Analysis");
  };
  return (
    <Screen
      title="Options"
      footer={
        <ActionButton
          icon="play"
          label="Start"
          disabled={!song || media.length === 0}
          onPress={start}
        />
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <StepHeading
          step={3}
          title="Make it yours"
          hint={`${pickSummary(media)}, cut to ${song?.title ?? "no song yet"}`}
        />
        <Section caption="Length">
          <LengthChoice
            value={project.exportLengthSec}
            songSec={song?.durationSec ?? Infinity}
            onChange={(exportLengthSec) => change({ exportLengthSec })}
          />
        </Section>
        <Section caption="Format">
          <Choice
            label="Format"
            options={offersFormats ? FORMATS : FORMATS.slice(0, 1)}
            value={project.format}
            onChange={(format) => change({ format })}
          />
          {!offersFormats && (
            <Text style={type.quiet}>
              On a phone, 16:9 is in the Pro editor.
            </Text>
          )}
        </Section>
        <Section caption="Framing">
          <Choice
            label="Framing"
            options={FRAMINGS}
            value={project.framing}
            onChange={(framing) => change({ framing })}
          />
          <Text style={type.quiet}>{FRAMING_HINTS[project.framing]}</Text>
        </Section>
        <Section caption="Resolution">
          <ResolutionChoice
            value={project.resolution}
            onChange={(resolution) => change({ resolution })}
          />
        </Section>
        <StrictTimelineSwitch
          isOn={project.strictTimeline}
          onChange={(strictTimeline) => change({ strictTimeline })}
        />
        <LookPickers />
        <Favourites />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: space.lg, paddingTop: 0 },
});
