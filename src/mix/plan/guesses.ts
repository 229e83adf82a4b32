import type { Moment } from "../schema/survey";

/** Moments farther apart than this have unseen footage between them. */
const UNSEEN_SEC = 0.6;
const STEP_SEC = 0.2;
const MOST_GUESSES = 200;
/** Unseen footage ranks below what was seen, and just above a repeat. */
const DOUBT = 0.27;
/** It ranks above black, too. */
const LEAST_QUALITY = 0.15;

/** Fills the gaps of a survey with guesses from the moments on either side. */
export function withGuesses(seen: Moment[], durationSec: number): Moment[] {
  const step = Math.max(STEP_SEC, durationSec / MOST_GUESSES);
  const between = (before?: Moment, after?: Moment): Moment[] => {
    const from = before ? before.t + STEP_SEC : 0;
    const gap = (after?.t ?? durationSec) - from;
    if (seen.length > 0 && gap < UNSEEN_SEC - STEP_SEC) return [];
    const likely = Math.min(before?.quality ?? 1, after?.quality ?? 1);
    return Array.from({ length: Math.ceil(gap / step) || 1 }, (_, i) => ({
      t: from + i * step,
      quality: Math.max(LEAST_QUALITY, likely - DOUBT),
      liveliness: Math.min(before?.liveliness ?? 0, after?.liveliness ?? 0),
      x: 0.5,
      y: 0.5,
      certainty: 0,
      opensShot: false,
    }));
  };
  return [
    ...between(undefined, seen[0]),
    ...seen.flatMap((moment, i) => [moment, ...between(moment, seen[i + 1])]),
  ];
}
