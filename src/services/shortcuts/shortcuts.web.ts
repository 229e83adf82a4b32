import type { ShortcutService } from "./types";

/** A browser's shortcut is a bookmark of the app's address plus `#new-mix`. */
export const shortcuts: ShortcutService = {
  watch(onNewMix) {
    const follow = (): void => {
      if (location.hash !== "#new-mix") return;
      // A reload must not start yet another mix.
      history.replaceState(null, "", location.pathname + location.search);
      onNewMix();
    };
    addEventListener("hashchange", follow);
    follow();
    return () => removeEventListener("hashchange", follow);
  },
};
