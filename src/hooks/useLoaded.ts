import { useEffect, useState } from "react";

/**
 * What `load` resolves to, for things that a screen can do without: null until
 * then, and if it fails. `load` must keep its identity between renders.
 */
export function useLoaded<Value>(load: () => Promise<Value>): Value | null {
  const [loaded, setLoaded] = useState<{ by: unknown; value: Value }>();
  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setLoaded({ by: load, value }),
      () => {},
    );
    return () => {
      isCurrent = false;
    };
  }, [load]);
  return loaded?.by === load ? loaded.value : null;
}
