import { FRAME_RATE, peak, quantile, steps } from "./series";
import { stage, type Work } from "./work";

/** The search runs at twice the frame rate. */
const STEP_RATE = 2 * FRAME_RATE;
/** Beat lengths in steps: 222 down to 55 BPM. Tempo n allows `SHORTEST + n` steps or one more. */
const SHORTEST = 27;
const TEMPOS = 82;
const LOG_LENGTHS = Float64Array.from({ length: TEMPOS }, (_, n) =>
  Math.log(SHORTEST + n + 0.5),
);

/** A beat earns its place when it is this strong, against the strongest nearby. */
const WORTHWHILE = 0.3;
/** Activations under this say nothing either way, so the tempo coasts through a break. */
const UNSURE = 0.05;
/** Cost of a change of tempo, for each unit of its logarithm, and the most that a change can cost. */
const DRIFT_COST = 60;
const JUMP_COST = 15;
/** Listeners tap near this tempo. The cost is for each second spent an octave from it. */
const USUAL_BPM = 125;
const UNUSUAL_COST = 0.5;
/** How far the tempo may stray from the song's main one, as a ratio: short of 3 against 2. */
const STRAY = 1.4;
const STRAY_COST = 2;

/**
 * The likeliest sequence of beats, in seconds. The first search finds the song's main tempo. The
 * second stays near it, so that a half-time passage is not counted at half speed.
 */
export function* trackBeats(activation: Float32Array): Work<number[]> {
  const gains = beatGains(activation);
  const usual = Math.log((60 * STEP_RATE) / USUAL_BPM);
  const costs = LOG_LENGTHS.map(
    (length) =>
      (UNUSUAL_COST * ((length - usual) / Math.LN2) ** 2 * Math.exp(length)) /
      STEP_RATE,
  );
  const free = yield* stage(0, 0.5, bestPath(gains, costs));
  const main = Math.log(mainLength(free, gains));
  const held = costs.map(
    (cost, n) =>
      cost +
      (Math.abs(LOG_LENGTHS[n]! - main) > Math.log(STRAY) ? STRAY_COST : 0),
  );
  const path = yield* stage(0.5, 1, bestPath(gains, held));
  return path.map((step) => step / STEP_RATE);
}

/** The median length of the beats that were heard, by the time that they take up. */
function mainLength(path: number[], gains: Float32Array): number {
  const heard = steps(path).filter((_, i) => gains[path[i]!]! > 0);
  return quantile(
    heard.flatMap((length) => Array<number>(length).fill(length)),
    0.5,
  );
}

/** What a beat at each step adds to a path's score. */
function beatGains(activation: Float32Array): Float32Array {
  const gains = new Float32Array(2 * activation.length - 1);
  for (let step = 0; step < gains.length; step++) {
    const frame = step >> 1;
    const here = (activation[frame]! + activation[(step + 1) >> 1]!) / 2;
    const nearby = peak(activation, frame - FRAME_RATE, frame + FRAME_RATE);
    gains[step] = Math.log((here + UNSURE) / (WORTHWHILE * nearby + UNSURE));
  }
  return gains;
}

/** A Viterbi search whose states are "a beat at this step, at this tempo". */
type Lattice = {
  /** The best score of a beat at a step that goes on at a tempo. Only recent steps are kept. */
  scores: Float64Array;
  /** The tempo at which that beat was reached. */
  arrivals: Uint8Array;
  /** The length of the beat that ends at a step, at a tempo. */
  lengths: Uint8Array;
};
const KEPT_STEPS = 128;

function* bestPath(gains: Float32Array, costs: Float64Array): Work<number[]> {
  // The path runs one beat past the end, so that every tempo can finish anywhere.
  const count = gains.length + SHORTEST + TEMPOS;
  const lattice = {
    scores: new Float64Array(KEPT_STEPS * TEMPOS),
    arrivals: new Uint8Array(count * TEMPOS),
    lengths: new Uint8Array(count * TEMPOS),
  };
  let end = { score: -Infinity, step: 0, tempo: 0 };
  for (let step = 0; step < count; step++) {
    const tempo = arrive(lattice, step, gains[step] ?? 0, costs);
    const score = lattice.scores[(step % KEPT_STEPS) * TEMPOS + tempo]!;
    if (step >= gains.length && score > end.score) end = { score, step, tempo };
    changeTempo(lattice, step, tempo);
    if (step % 1024 === 0) yield step / count;
  }
  const path: number[] = [];
  for (
    let { step, tempo } = end;
    step >= 0;
    step -= lattice.lengths[step * TEMPOS + tempo]!
  ) {
    if (step < gains.length) path.push(step);
    tempo = lattice.arrivals[step * TEMPOS + tempo]!;
  }
  return path.reverse();
}

/** Scores a beat at `step` for each tempo, and returns the best tempo. */
function arrive(
  { scores, lengths }: Lattice,
  step: number,
  gain: number,
  costs: Float64Array,
): number {
  const row = (step % KEPT_STEPS) * TEMPOS;
  let best = 0;
  for (let tempo = 0; tempo < TEMPOS; tempo++) {
    const before = step - SHORTEST - tempo + KEPT_STEPS;
    const short = scores[(before % KEPT_STEPS) * TEMPOS + tempo]!;
    const long = scores[((before - 1) % KEPT_STEPS) * TEMPOS + tempo]!;
    scores[row + tempo] = (long > short ? long : short) + gain - costs[tempo]!;
    lengths[step * TEMPOS + tempo] = SHORTEST + tempo + (long > short ? 1 : 0);
    if (scores[row + tempo]! > scores[row + best]!) best = tempo;
  }
  return best;
}

/** Lets each tempo take over a better path from another, at a cost: by a jump, or by drifting up or down. */
function changeTempo(
  { scores, arrivals }: Lattice,
  step: number,
  best: number,
): void {
  const row = (step % KEPT_STEPS) * TEMPOS;
  const at = step * TEMPOS;
  const jump = scores[row + best]! - JUMP_COST;
  for (let tempo = 0; tempo < TEMPOS; tempo++) {
    const jumps = jump > scores[row + tempo]!;
    if (jumps) scores[row + tempo] = jump;
    arrivals[at + tempo] = jumps ? best : tempo;
  }
  for (let way = 1; way >= -1; way -= 2) {
    for (
      let tempo = way > 0 ? 1 : TEMPOS - 2;
      tempo >= 0 && tempo < TEMPOS;
      tempo += way
    ) {
      const drifted =
        scores[row + tempo - way]! -
        DRIFT_COST * way * (LOG_LENGTHS[tempo]! - LOG_LENGTHS[tempo - way]!);
      if (drifted <= scores[row + tempo]!) continue;
      scores[row + tempo] = drifted;
      arrivals[at + tempo] = arrivals[at + tempo - way]!;
    }
  }
}
