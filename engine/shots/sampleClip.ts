import { spreadPlace } from "./budget";
import { isWatchable } from "./moments";
import { readGlance, type Reading, type TimedGlance } from "./reading";

/** A clip, as far as sampling needs it. Times are source seconds. */
export interface Footage {
  durationSec: number;
  /** The last time at or before `t` from which decoding can start. */
  keyBefore(t: number): Promise<number>;
  glancesFrom(key: number): AsyncIterable<TimedGlance>;
}

/** A stretch holds the longest usual shot, with room to spare. */
const STRETCH_SEC = 2.6;
/** In search of footage that is not black or blurred, this much more is seen. */
const MOST_SEARCH = 3;
const LEAST_SEARCH_SEC = 12;
/** Where there are other places to try, a bad one is left after this long. */
const PATIENCE_SEC = 0.3;

/**
 * Reads stretches from all over a clip until it has seen `wantedSec` of
 * watchable footage. `report` takes the share that is done, and may throw.
 */
export async function sampleClip(
  footage: Footage,
  wantedSec: number,
  report: (fraction: number) => Promise<void>,
): Promise<Reading[][]> {
  // Nearly all is as cheap as all, which takes one stretch.
  if (wantedSec >= 0.8 * footage.durationSec)
    wantedSec = Math.max(wantedSec, footage.durationSec);
  const count = Math.ceil(wantedSec / STRETCH_SEC);
  const keys = await placesToTry(footage, wantedSec, count);
  const stretchSec = Math.max(
    Math.min(STRETCH_SEC, wantedSec),
    wantedSec / keys.length,
  );
  const mostSec = Math.max(LEAST_SEARCH_SEC, MOST_SEARCH * wantedSec);
  const stretches: Reading[][] = [];
  let [goodSec, spentSec] = [0, 0];
  for (const key of keys) {
    if (goodSec >= wantedSec - PATIENCE_SEC || spentSec >= mostSec) break;
    const later = stretches.filter((seen) => seen.at(-1)!.t >= key);
    const endSec = Math.min(...later.map((seen) => seen[0]!.t));
    if (endSec <= key + PATIENCE_SEC) continue;
    const stretch: Reading[] = [];
    const goodBefore = goodSec;
    let before: TimedGlance | undefined;
    for await (const glance of footage.glancesFrom(key)) {
      if (glance.t >= endSec) break;
      const reading = readGlance(glance, before);
      const stepSec = glance.t - (before ?? glance).t;
      stretch.push(reading);
      before = glance;
      spentSec += stepSec;
      if (isWatchable(reading)) goodSec += stepSec;
      await report(
        Math.min(1, goodSec / Math.min(wantedSec, footage.durationSec)),
      );
      const isHopeless =
        keys.length > 2 * count + 1 &&
        goodSec === goodBefore &&
        glance.t - key > PATIENCE_SEC;
      if (
        isHopeless ||
        goodSec - goodBefore >= stretchSec ||
        spentSec >= mostSec
      )
        break;
    }
    if (stretch.length > 0) stretches.push(stretch);
  }
  return stretches;
}

async function placesToTry(
  { durationSec, keyBefore }: Footage,
  wantedSec: number,
  count: number,
): Promise<number[]> {
  if (wantedSec >= durationSec) return [0];
  const keys = new Set<number>();
  for (let i = 0; i < 4 * count + 4; i++)
    keys.add(await keyBefore(spreadPlace(i) * Math.max(0, durationSec - 1)));
  return [...keys];
}
