export interface ShortcutService {
  /**
   * Calls back if a shortcut launched the app, and for each one that follows.
   * Returns a way to stop.
   */
  watch(onNewMix: () => void): () => void;
}
