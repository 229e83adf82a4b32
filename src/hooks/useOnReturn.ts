import { useEffect } from "react";
import { AppState } from "react-native";

/** Calls back when the person returns from another app, such as Settings. */
export function useOnReturn(onReturn: () => void): void {
  useEffect(() => {
    let wasAway = false;
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active" && wasAway) onReturn();
      if (state !== "inactive") wasAway = state === "background";
    });
    return () => subscription.remove();
  }, [onReturn]);
}
