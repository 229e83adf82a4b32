import { ATTACK_RATE } from "./attacks";
import { mean, quantile } from "./series";

/** How far a beat may be from its attack, in seconds, as the search narrows. */
const REACH = 0.025;
/** Beats on each side that share one local tempo. */
const NEIGHBOURS = 4;
/** A song is steady when this share of its beats lies within `ON_GRID` seconds of one straight grid. */
const STEADY_SHARE = 0.8;
const ON_GRID = 0.025;

type Line = { at: (index: number) => number };

/**
 * Moves beats from the tracker's 10 ms steps onto their attacks. A steady song gets one straight
 * grid, which also carries it through breaks; any other follows the players.
 * `strengths` says, from 0 to 1, how clearly each beat was heard.
 */
export function refineBeats(
  beats: number[],
  strengths: number[],
  attacks: Float32Array,
): number[] {
  const weights = strengths.map((strength) => strength + 0.01);
  return (
    straightGrid(beats, weights, attacks) ??
    followPlayers(beats, weights, attacks)
  );
}

function straightGrid(
  beats: number[],
  weights: number[],
  attacks: Float32Array,
): number[] | null {
  const half = beats.length >> 1;
  const lag = Math.min(half, 32);
  const period = quantile(
    beats.slice(lag).map((time, i) => (time - beats[i]!) / lag),
    0.5,
  );
  const grid = bestGrid(beats, weights, period);
  const offGrid = beats.map((time) =>
    Math.abs(
      time -
        grid.phase -
        Math.round((time - grid.phase) / grid.period) * grid.period,
    ),
  );
  const share =
    mean(weights.map((weight, i) => (offGrid[i]! < ON_GRID ? weight : 0))) /
    mean(weights);
  if (share < STEADY_SHARE) return null;
  const first =
    grid.phase - Math.floor(grid.phase / grid.period + 0.1) * grid.period;
  let times = Array.from(
    { length: Math.ceil((attacks.length / ATTACK_RATE - first) / grid.period) },
    (_, i) => first + i * grid.period,
  );
  const shift = findAttack(times, attacks, REACH).shift;
  times = times.map((time) => time + shift);
  for (const reach of [0.012, 0.006]) {
    const found = times.map((time) => findAttack([time], attacks, reach));
    const line = fitLine(
      times.map((time, i) => time + found[i]!.shift),
      (i) => found[i]!.strength ** 2,
      0,
      times.length,
    );
    times = times.map((_, i) => line.at(i));
  }
  return times;
}

/** The straight grid near `period` with which the beats agree best, however they were counted. */
function bestGrid(
  beats: number[],
  weights: number[],
  period: number,
): { period: number; phase: number } {
  const step = period / beats.length / 60;
  let best = { period, phase: 0, agreement: -1 };
  for (let n = -120; n <= 120; n++) {
    const tried = period + n * step;
    let [x, y] = [0, 0];
    for (let i = 0; i < beats.length; i++) {
      x += weights[i]! * Math.cos((2 * Math.PI * beats[i]!) / tried);
      y += weights[i]! * Math.sin((2 * Math.PI * beats[i]!) / tried);
    }
    const agreement = Math.hypot(x, y);
    if (agreement > best.agreement)
      best = {
        period: tried,
        phase: (Math.atan2(y, x) / (2 * Math.PI)) * tried,
        agreement,
      };
  }
  return best;
}

function followPlayers(
  beats: number[],
  weights: number[],
  attacks: Float32Array,
): number[] {
  let times = smooth(beats, weights);
  for (const reach of [REACH, REACH / 2]) {
    const found = times.map((time) => findAttack([time], attacks, reach));
    times = smooth(
      times.map((time, i) => time + found[i]!.shift),
      found.map(({ strength }) => strength ** 2 + 0.01),
    );
  }
  return times.map((time) => time + findAttack([time], attacks, 0.006).shift);
}

/** The shift that best puts all of `times` on attacks. Nearer attacks are preferred. */
function findAttack(
  times: number[],
  attacks: Float32Array,
  reach: number,
): { shift: number; strength: number } {
  const spread = reach * ATTACK_RATE;
  let best = { shift: 0, strength: 0 };
  for (let offset = -Math.round(2 * spread); offset <= 2 * spread; offset++) {
    let sum = 0;
    for (const time of times)
      sum += attacks[Math.round(time * ATTACK_RATE) + offset] ?? 0;
    const strength = sum * Math.exp(-0.5 * (offset / spread) ** 2);
    if (strength > best.strength)
      best = { shift: offset / ATTACK_RATE, strength };
  }
  return best;
}

/** Puts each beat on the line through its neighbours. */
function smooth(times: number[], weights: number[]): number[] {
  return times.map((_, centre) => {
    const weight = (i: number): number =>
      weights[i]! * (NEIGHBOURS + 1 - Math.abs(i - centre));
    return fitLine(
      times,
      weight,
      Math.max(0, centre - NEIGHBOURS),
      Math.min(times.length, centre + NEIGHBOURS + 1),
    ).at(centre);
  });
}

/** Weighted least squares of time against index, from `start` up to but not including `end`. */
function fitLine(
  times: number[],
  weight: (index: number) => number,
  start: number,
  end: number,
): Line {
  let [total, x, y, xx, xy] = [0, 0, 0, 0, 0];
  for (let i = start; i < end; i++) {
    const w = weight(i) + 1e-6;
    total += w;
    x += w * (i - start);
    y += w * times[i]!;
    xx += w * (i - start) ** 2;
    xy += w * (i - start) * times[i]!;
  }
  const slope = (total * xy - x * y) / (total * xx - x * x);
  return { at: (index) => y / total + slope * (index - start - x / total) };
}
