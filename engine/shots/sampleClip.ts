import type { Budget } from "./budget";
import { isWatchable } from "./moments";
import { readGlance, type Reading, type TimedGlance } from "./reading";

/** A clip, as far as sampling needs it. Times are source seconds. */
export interface Footage {
  durationSec: number;
  /** The last time at or before `t` from which decoding can start. */
  keyBefore(t: number): Promise<number>;
  glancesFrom(key: number, seconds: number): AsyncIterable<TimedGlance>;
}

interface Stretch {
  key: number;
  /** Watchable footage to see from there. */
  goalSec: number;
  /** How far it may go in search of that. */
  mostSec: number;
  /** Where the next stretch of the clip starts. */
  nextKey: number;
}

/** With key frames this close, another place is tried sooner than reading on. */
const CLOSE_KEYS_SEC = 2.5;
const GOLDEN = 0.618034;

/**
 * Reads stretches from all over a clip until it has seen enough watchable
 * footage, and gives them in order of time. `report` may throw to cancel.
 */
export async function sampleClip(
  footage: Footage,
  budget: Budget,
  report: (fraction: number) => Promise<void>,
): Promise<Reading[]> {
  // Nearly all costs as much as all, which takes only one stretch.
  const isWhole = budget.wantedSec >= 0.8 * footage.durationSec;
  const wantedSec = isWhole ? footage.durationSec : budget.wantedSec;
  const stretches = isWhole
    ? [{ key: 0, goalSec: Infinity, mostSec: Infinity, nextKey: Infinity }]
    : await stretchesToTry(footage, budget);
  const { searchSec } = budget;
  const readings: Reading[] = [];
  let [goodSec, spentSec] = [0, 0];
  for (const { key, goalSec, mostSec, nextKey } of stretches) {
    const hasEnough =
      goodSec > Math.max(0, wantedSec - 0.9 * budget.stretchSec);
    if (hasEnough || spentSec >= searchSec) break;
    const enoughSec = goodSec + goalSec;
    let before: TimedGlance | undefined;
    for await (const glance of footage.glancesFrom(key, mostSec)) {
      if (glance.t >= nextKey) break;
      const reading = readGlance(glance, before);
      const stepSec = glance.t - (before ?? glance).t;
      readings.push(reading);
      before = glance;
      spentSec += stepSec;
      if (isWatchable(reading)) goodSec += stepSec;
      await report(Math.min(1, goodSec / wantedSec));
      if (goodSec >= enoughSec || spentSec >= searchSec) break;
    }
  }
  return readings.sort((a, b) => a.t - b.t);
}

/** In an order that is evenly spread however few are taken. None overlap. */
async function stretchesToTry(
  { durationSec, keyBefore }: Footage,
  { wantedSec, stretchSec }: Budget,
): Promise<Stretch[]> {
  const count = Math.ceil(wantedSec / stretchSec);
  const keys = new Set<number>();
  for (let i = 0; i < 4 * count + 4; i++)
    keys.add(await keyBefore(((0.5 + i * GOLDEN) % 1) * durationSec));
  const areClose =
    keys.size > Math.min(2 * count, durationSec / CLOSE_KEYS_SEC);
  // A glimpse of the very start would show only the fumble, so it comes last.
  if (areClose && keys.delete(0)) keys.add(0);
  const rising = [...keys, durationSec].sort((a, b) => a - b);
  return [...keys].map((key) => {
    const nextKey = rising[rising.indexOf(key) + 1]!;
    const share = (nextKey - key) / durationSec;
    const goalSec = Math.max(stretchSec, share * wantedSec);
    return areClose
      ? { key, nextKey, goalSec: Infinity, mostSec: goalSec }
      : { key, nextKey, goalSec, mostSec: Infinity };
  });
}
