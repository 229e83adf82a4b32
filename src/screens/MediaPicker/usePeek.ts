import { useEffect, useState } from "react";
import { asFault, type Fault } from "@/mix/fault";
import { files } from "@/services/files/files";
import { library } from "@/services/library/library";

/** A URI that shows the asset, or why there is none; null while it is fetched. */
export function usePeek(assetId: string): string | Fault | null {
  const [source, setSource] = useState<string | Fault | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    void library
      .open(assetId, { signal: controller.signal })
      .then((uri) => files.playable(uri))
      .catch(asFault)
      .then(setSource);
    return () => controller.abort();
  }, [assetId]);
  return source;
}
