import { create } from "zustand";
import { shallow } from "zustand/shallow";
import { sceneOf, type Scene } from "@/mix/scene";
import { settingsSchema } from "@/mix/schema/settings";
import { currentTier, useEntitlementStore } from "./entitlementStore";
import { useMixStore } from "./mixStore";

interface SceneState {
  /** Stays the same object through a label edit, which must not re-decode. */
  scene: Scene | null;
}

export const useSceneStore = create<SceneState>(() => ({ scene: null }));

const SETTINGS = settingsSchema.keyof().options;

function ingredients(): unknown[] {
  const { project, labels, ...records } = useMixStore.getState().mix;
  const settings = SETTINGS.map((key) => project[key]);
  return [currentTier(), project.seed, ...settings, ...Object.values(records)];
}

export function keepSceneDerived(): void {
  let last: unknown[] = [];
  const derive = (): void => {
    if (shallow(last, ingredients())) return;
    last = ingredients();
    const scene = sceneOf(useMixStore.getState().mix, currentTier());
    useSceneStore.setState({ scene });
  };
  derive();
  useMixStore.subscribe(derive);
  useEntitlementStore.subscribe(derive);
}
