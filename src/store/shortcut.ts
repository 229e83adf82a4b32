import { shortcuts } from "@/services/shortcuts/shortcuts";
import { startNewMix } from "./drafts";
import { endOpening } from "./openingStore";
import { answerOverwrite } from "./overwriteStore";
import { usePreferencesStore } from "./preferencesStore";
import { closeUpgrade } from "./upgradeStore";

/**
 * Starts a mix with the last used settings at each shortcut, then calls back.
 * Autosave keeps the mix that was open. Returns a way to stop.
 */
export function followShortcuts(onStarted: () => void): () => void {
  return shortcuts.watch(async () => {
    if (!usePreferencesStore.persist.hasHydrated())
      await usePreferencesStore.persist.rehydrate();
    endOpening();
    answerOverwrite("cancel");
    closeUpgrade();
    startNewMix(usePreferencesStore.getState().lastSettings);
    onStarted();
  });
}
