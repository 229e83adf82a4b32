import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { stackOnHome, stepsOf } from "@/navigation/resumeMix";
import { samples } from "@/services/samples/samples";
import type { Samples } from "@/services/samples/types";
import { startNewMix } from "@/store/drafts";
import { useMixStore } from "@/store/mixStore";
import { pick } from "@/store/picking";
import { chooseTrack } from "@/store/songChoice";

interface HomeView {
  isLoadingSamples: boolean;
  newMix(): void;
  /** null where there are no samples. */
  trySamples: (() => void) | null;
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
      stackOnHome(
        navigation,
        stepsOf(useMixStore.getState().mix, ["Analysis"]),
      );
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
