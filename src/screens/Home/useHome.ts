import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { Mix } from "@/mix/schema/mix";
import { TIERS } from "@/mix/tiers";
import type { Routes } from "@/navigation/routes";
import { samples } from "@/services/samples/samples";
import type { Samples } from "@/services/samples/types";
import { hasUnsavedWork, isBegun, startNewMix } from "@/store/drafts";
import { useTier } from "@/store/entitlementStore";
import { useMixStore } from "@/store/mixStore";
import { pick } from "@/store/picking";
import { chooseTrack } from "@/store/songChoice";

const STEPS: (keyof Routes)[] = [
  "Home",
  "MediaPicker",
  "SongPicker",
  "Options",
];

interface HomeView {
  /** The mix that can be continued. */
  draft: Mix | null;
  isLoadingSamples: boolean;
  /** Set while the person is asked whether a new mix may replace the draft. */
  replacement: { confirm(): void; cancel(): void } | null;
  newMix(): void;
  /** null where there are no samples. */
  trySamples: (() => void) | null;
  continueDraft(): void;
}

/** The screens up to where the open mix stands, so that Back retraces them. */
function routesSoFar(whenReady: (keyof Routes)[]): { name: keyof Routes }[] {
  const { media, song, cuts, project } = useMixStore.getState().mix;
  const names = (): (keyof Routes)[] => {
    if (media.length === 0) return STEPS.slice(0, 2);
    if (!song) return STEPS.slice(0, 3);
    const isPlanned = cuts.length > 0 && project.status !== "draft";
    return [...STEPS, ...(isPlanned ? (["Preview"] as const) : whenReady)];
  };
  return names().map((name) => ({ name }));
}

export function useHome(): HomeView {
  const navigation = useNavigation();
  const mix = useMixStore((state) => state.mix);
  const keepsProjects = TIERS[useTier()].hasProTools;
  const [isLoadingSamples, setIsLoadingSamples] = useState(false);
  const [waiting, setWaiting] = useState<{ begin(): void } | null>(null);

  const goOn = (...whenReady: (keyof Routes)[]): void => {
    const routes = routesSoFar(whenReady);
    navigation.reset({ index: routes.length - 1, routes });
  };
  const beginBlank = (): void => {
    startNewMix();
    navigation.navigate("MediaPicker");
  };
  const beginWith = async ({ assets, track }: Samples): Promise<void> => {
    setIsLoadingSamples(true);
    startNewMix();
    await Promise.all([...assets.map(pick), chooseTrack(track)]);
    setIsLoadingSamples(false);
    if (navigation.isFocused()) goOn("Analysis");
  };
  const askFirst = (begin: () => void) => (): void =>
    hasUnsavedWork(mix) && !keepsProjects ? setWaiting({ begin }) : begin();
  const builtIn = samples;

  return {
    draft: isBegun(mix) && !isLoadingSamples ? mix : null,
    isLoadingSamples,
    replacement: waiting && {
      confirm: () => {
        setWaiting(null);
        waiting.begin();
      },
      cancel: () => setWaiting(null),
    },
    newMix: askFirst(beginBlank),
    trySamples: builtIn && askFirst(() => void beginWith(builtIn)),
    continueDraft: () => goOn(),
  };
}
