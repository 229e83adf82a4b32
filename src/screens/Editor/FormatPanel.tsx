import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { Choice } from "@/components/Choice";
import { FORMATS, FRAMINGS } from "@/components/frameOptions";
import { ResolutionChoice } from "@/components/ResolutionChoice";
import type { Settings } from "@/mix/schema/settings";
import { stackOnHome } from "@/navigation/resumeMix";
import { useMixStore } from "@/store/mixStore";
import { space } from "@/theme/theme";

interface FormatPanelProps {
  /** The crops were chosen for another frame. */
  onFrameChanged: () => void;
}

export function FormatPanel({
  onFrameChanged,
}: FormatPanelProps): ReactElement {
  const navigation = useNavigation();
  const project = useMixStore((state) => state.mix.project);
  const editProject = useMixStore((state) => state.editProject);
  const changeFrame = (change: Partial<Settings>): void => {
    editProject(change);
    onFrameChanged();
  };
  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <Choice
        label="Format"
        options={FORMATS}
        value={project.format}
        onChange={(format) => changeFrame({ format })}
      />
      <Choice
        label="Framing"
        options={FRAMINGS}
        value={project.framing}
        onChange={(framing) => changeFrame({ framing })}
      />
      <ResolutionChoice
        value={project.resolution}
        onChange={(resolution) => editProject({ resolution })}
      />
      <ChipRow label="Sources" role="group">
        <Chip
          label="Change clips or song"
          icon="image-multiple-outline"
          onPress={() => stackOnHome(navigation, ["MediaPicker"])}
        />
      </ChipRow>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
