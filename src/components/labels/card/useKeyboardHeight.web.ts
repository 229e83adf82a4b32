import { useSyncExternalStore } from "react";

function subscribe(onChange: () => void): () => void {
  visualViewport?.addEventListener("resize", onChange);
  return () => visualViewport?.removeEventListener("resize", onChange);
}

/** A phone's browser lays its keyboard over the page and shrinks what is seen. */
function covered(): number {
  if (!visualViewport) return 0;
  const seen = visualViewport.height * visualViewport.scale;
  return Math.max(0, Math.round(document.documentElement.clientHeight - seen));
}

export const useKeyboardHeight = (): number =>
  useSyncExternalStore(subscribe, covered);
