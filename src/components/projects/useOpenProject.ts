import { useNavigation } from "@react-navigation/native";
import { TIERS } from "@/mix/tiers";
import { stackOnHome, stepsOf } from "@/navigation/resumeMix";
import { currentTier } from "@/store/entitlementStore";
import { useMixStore } from "@/store/mixStore";
import { openProject } from "@/store/openingStore";

/** A mix that has been cut opens in the Editor with Pro; others where they were left. */
export function useOpenProject(): (id: string) => Promise<void> {
  const navigation = useNavigation();
  return async (id) => {
    if (!(await openProject(id))) return;
    const steps = stepsOf(useMixStore.getState().mix);
    if (steps.includes("Preview") && TIERS[currentTier()].hasProTools)
      navigation.navigate("Editor");
    else stackOnHome(navigation, steps);
  };
}
