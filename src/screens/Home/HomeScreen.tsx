import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { Dialog } from "@/components/Dialog";
import { IconAction } from "@/components/IconAction";
import { Screen } from "@/components/Screen";
import { colours } from "@/theme/colours";
import { space, type } from "@/theme/theme";
import { DraftCard } from "./DraftCard";
import { useHome } from "./useHome";

export function HomeScreen(): ReactElement {
  const { navigate } = useNavigation();
  const { draft, replacement, isLoadingSamples, ...home } = useHome();
  const actions = (
    <>
      <IconAction
        icon="cog-outline"
        label="Settings"
        onPress={() => navigate("Settings")}
      />
    </>
  );
  const footer = (
    <>
      <ActionButton
        icon="plus"
        label="New mix"
        disabled={isLoadingSamples}
        onPress={home.newMix}
      />
      {home.trySamples && (
        <ActionButton
          kind="plain"
          icon="play"
          label="Try the samples"
          loading={isLoadingSamples}
          disabled={isLoadingSamples}
          onPress={home.trySamples}
        />
      )}
    </>
  );
  return (
    <Screen
      title="Beatcut"
      hasBack={false}
      scrolls
      actions={actions}
      footer={footer}
    >
      <View style={styles.words}>
        <Text role="heading" aria-level={2} style={styles.headline}>
          Your clips,{"\n"}cut <Text style={styles.stress}>to the beat.</Text>
        </Text>
        <Text style={styles.promise}>
          Pick videos, photos and a song. Nothing leaves your device.
        </Text>
      </View>
      {draft && <DraftCard draft={draft} onPress={home.continueDraft} />}
      {replacement && (
        <Dialog visible title="Start a new mix?" onClose={replacement.cancel}>
          <Text style={type.body}>
            It replaces the mix that you are working on, which you have not
            exported.
          </Text>
          <ActionButton label="Replace it" onPress={replacement.confirm} />
          <ActionButton
            kind="plain"
            label="Keep it"
            onPress={replacement.cancel}
          />
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.sm },
  headline: { ...type.title, fontSize: 36, lineHeight: 39, letterSpacing: -1 },
  stress: { color: colours.accent },
  promise: { ...type.body, color: colours.quiet },
});
