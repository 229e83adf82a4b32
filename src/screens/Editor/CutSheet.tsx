import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, Text, View } from "react-native";
import { Chip } from "@/components/Chip";
import { Confirmation } from "@/components/Confirmation";
import { Dialog } from "@/components/Dialog";
import { IconAction } from "@/components/IconAction";
import { CATALOG } from "@/mix/catalog/catalog";
import { EFFECT_CHOICES } from "@/mix/catalog/effects";
import { hasOwnStyle, NO_OWN_STYLE } from "@/mix/cutStyle";
import type { Scene } from "@/mix/scene";
import type { Cut } from "@/mix/schema/cut";
import { toFrame } from "@/mix/time";
import { removeCut, styleCut } from "@/store/editing";
import { playback } from "@/store/playbackStore";
import { colours } from "@/theme/colours";
import { space, type } from "@/theme/theme";
import { StyleChoice } from "./StyleChoice";

interface CutSheetProps {
  scene: Scene;
  cut: Cut;
  onClose: () => void;
}

/** Lies beside the picture, so that each choice is seen as it is made. */
export function CutSheet({ scene, cut, onClose }: CutSheetProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const title = `Clip ${cut.index + 1}`;
  const chooseTransition = (ownTransitionId: string | null): void => {
    styleCut(cut.id, { ownTransitionId });
    void playback.seek(toFrame(cut.startSec));
  };
  const remove = (): void => {
    onClose();
    removeCut(cut.index);
  };
  return (
    <View role="region" aria-label={title} style={styles.sheet}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        <Chip
          label="Reset"
          disabled={!hasOwnStyle(cut)}
          onPress={() => styleCut(cut.id, NO_OWN_STYLE)}
        />
        <IconAction
          icon="delete-outline"
          label="Delete clip"
          colour={colours.danger}
          disabled={scene.cuts.length < 2}
          onPress={() => setIsAsking(true)}
        />
        <IconAction icon="close" label="Close clip" onPress={onClose} />
      </View>
      <ScrollView contentContainerStyle={styles.choices}>
        <StyleChoice
          label="Filter"
          entries={CATALOG.filters}
          ownId={cut.filterId}
          mixId={scene.settings.globalFilterId}
          onChange={(filterId) => styleCut(cut.id, { filterId })}
        />
        <StyleChoice
          label="Effect"
          entries={EFFECT_CHOICES}
          ownId={cut.effectId}
          mixId={scene.settings.globalEffectId}
          onChange={(effectId) => styleCut(cut.id, { effectId })}
        />
        {cut.index > 0 && (
          <StyleChoice
            label="Transition"
            entries={CATALOG.transitions}
            ownId={cut.ownTransitionId}
            mixId={cut.transitionId}
            onChange={chooseTransition}
          />
        )}
      </ScrollView>
      {isAsking && (
        <Dialog
          title={`Delete clip ${cut.index + 1}?`}
          visible
          onClose={() => setIsAsking(false)}
        >
          <Confirmation
            text="Its beats go to a neighbour, so the mix keeps its length."
            action="Delete"
            onConfirm={remove}
            onCancel={() => setIsAsking(false)}
          />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  title: { ...type.heading, flex: 1 },
  choices: { gap: space.xs, paddingLeft: space.md },
});
