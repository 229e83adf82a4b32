import type { Moment } from "../schema/survey";

const STEP_SEC = 0.2;
/** Far from what was seen, steps grow until a whole clip takes this many. */
const MOST_GUESSES = 200;
/** Unseen footage ranks below what was seen, and just above a repeat. */
const DOUBT = 0.27;
/** A moment still says something of the footage this near to it, in seconds. */
const NEAR_SEC = 0.8;
/** Unseen footage ranks above black. */
const LEAST_QUALITY = 0.15;

/** Fills the gaps of a survey with guesses from the moments on either side. */
export function withGuesses(seen: Moment[], durationSec: number): Moment[] {
  const longestStep = Math.max(STEP_SEC, durationSec / MOST_GUESSES);
  const between = (before?: Moment, after?: Moment): Moment[] => {
    const sides = [before, after].flatMap((side) => side ?? []);
    const from = before ? before.t + STEP_SEC : 0;
    const to = (after?.t ?? durationSec) - STEP_SEC / 2;
    const guesses: Moment[] = [];
    for (let t = from; t < to;) {
      guesses.push(guessAt(t, sides));
      const grown = before ? Math.max(STEP_SEC, (t - from) / 2) : Infinity;
      t += Math.min(longestStep, grown);
    }
    return guesses;
  };
  const moments = [
    ...between(undefined, seen[0]),
    ...seen.flatMap((moment, i) => [moment, ...between(moment, seen[i + 1])]),
  ];
  return moments.length > 0 ? moments : [guessAt(0, [])];
}

function guessAt(t: number, sides: Moment[]): Moment {
  const away = (side: Moment): number => Math.abs(side.t - t);
  const distance = Math.min(...sides.map(away));
  const witnesses = sides.filter((side) => away(side) <= distance + NEAR_SEC);
  const likely = Math.min(1, ...witnesses.map(({ quality }) => quality));
  const doubt = Math.min(1, distance / NEAR_SEC);
  return {
    t,
    quality: Math.max(LEAST_QUALITY * doubt, likely - DOUBT * doubt),
    liveliness: sides.find((side) => away(side) === distance)?.liveliness ?? 0,
    x: 0.5,
    y: 0.5,
    certainty: 0,
    opensShot: false,
  };
}
