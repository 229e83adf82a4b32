import { useEffect, useReducer } from "react";
import type { MediaItem } from "@/mix/schema/media";
import { engine } from "@/services/engine/engine";

const SIDE_PIXELS = 256;
const MOST_KEPT = 400;

/** The oldest first. */
const kept = new Map<string, string>();
/** One at a time, so that the preview keeps its decoders. */
let queue = Promise.resolve();

async function make(key: string, itemId: string, atSec: number): Promise<void> {
  if (kept.has(key)) return;
  kept.set(key, await engine.api.thumbnail(itemId, atSec, SIDE_PIXELS));
  if (kept.size > MOST_KEPT) kept.delete(kept.keys().next().value!);
}

/** A picture of the item at that time, once there is one. Tiles scrolled past are skipped. */
export function useThumbnail(
  { id, fileUri, kind }: MediaItem,
  sourceSec: number,
): string | undefined {
  const atSec = kind === "photo" ? 0 : sourceSec;
  const key = `${fileUri} ${atSec}`;
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    let isWanted = !kept.has(key);
    queue = queue
      .then(() => (isWanted ? make(key, id, atSec).then(redraw) : undefined))
      // The tile keeps its tint, and the preview names the problem.
      .catch(() => {});
    return () => {
      isWanted = false;
    };
  }, [key, id, atSec]);
  return kept.get(key);
}
