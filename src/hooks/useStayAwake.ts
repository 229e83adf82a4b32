import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useId } from "react";

/** Keeps the screen on while mounted. A refusal, as in power saving, stops nothing. */
export function useStayAwake(): void {
  const tag = useId();
  useEffect(() => {
    const awake = activateKeepAwakeAsync(tag);
    awake.catch(() => {});
    return () =>
      void awake.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }, [tag]);
}
