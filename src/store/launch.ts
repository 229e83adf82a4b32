import { keepFilesGranted } from "./grants";
import { keepPreviewInStep } from "./playbackStore";
import { keepSceneDerived } from "./sceneStore";

/** Runs once, before the first screen is drawn. */
export async function launch(): Promise<void> {
  keepFilesGranted();
  keepSceneDerived();
  keepPreviewInStep();
}
