import type { Scene } from "@/mix/scene";
import { useSceneStore } from "@/store/sceneStore";

export const useScene = (): Scene | null =>
  useSceneStore((state) => state.scene);
