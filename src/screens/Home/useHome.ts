import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { samples } from "@/services/samples/samples";
import type { Samples } from "@/services/samples/types";
import { startNewMix } from "@/store/drafts";
import { useMixStore } from "@/store/mixStore";
import { pick } from "@/store/picking";
import { chooseTrack } from "@/store/songChoice";

/** The screens that the samples skip stay behind, for Back to lead through. */
const WAY = [
  "Home",
  "MediaPicker",
  "SongPicker",
  "Options",
  "Analysis",
] as const;

interface HomeView {
  isLoadingSamples: boolean;
  newMix(): void;
  /** null where there are no samples. */
  trySamples: (() => void) | null;
}

/** A step that has failed ends the way, since its screen says why. */
function stepsPassed(): number {
  const { media, song } = useMixStore.getState().mix;
  if (media.length === 0) return WAY.indexOf("MediaPicker");
  return WAY.indexOf(song ? "Analysis" : "SongPicker");
}

export function useHome(): HomeView {
  const navigation = useNavigation();
  const [isLoadingSamples, setIsLoadingSamples] = useState(false);

  const mixOf =
    ({ assets, track }: Samples) =>
    async (): Promise<void> => {
      setIsLoadingSamples(true);
      startNewMix();
      await Promise.all([...assets.map(pick), chooseTrack(track)]);
      setIsLoadingSamples(false);
      if (!navigation.isFocused()) return;
      const index = stepsPassed();
      const routes = WAY.slice(0, index + 1).map((name) => ({ name }));
      navigation.reset({ index, routes });
    };

  return {
    isLoadingSamples,
    newMix: () => {
      startNewMix();
      navigation.navigate("MediaPicker");
    },
    trySamples: samples && mixOf(samples),
  };
}
