import { useNavigation } from "@react-navigation/native";
import type { Mix } from "@/mix/schema/mix";
import { TIERS } from "@/mix/tiers";
import type { Routes } from "@/navigation/routes";
import { currentTier } from "@/store/entitlementStore";
import { openProject } from "@/store/openingStore";

/** The screens that lead to where the mix was left, so that Back retraces them. */
function wayInto(mix: Mix): (keyof Routes)[] {
  if (mix.media.every((item) => item.missing)) return ["MediaPicker"];
  if (!mix.song) return ["MediaPicker", "SongPicker"];
  const setUp = ["MediaPicker", "SongPicker", "Options"] as const;
  if (mix.cuts.length === 0) return [...setUp];
  return TIERS[currentTier()].hasProTools ? ["Editor"] : [...setUp, "Preview"];
}

export function useOpenProject(): (id: string) => Promise<void> {
  const navigation = useNavigation();
  return async (id) => {
    const mix = await openProject(id);
    if (!mix) return;
    const names = ["Home" as const, ...wayInto(mix)];
    navigation.reset({
      index: names.length - 1,
      routes: names.map((name) => ({ name })),
    });
  };
}
