/** Samples a second of the sound that the analysis takes. */
export const SAMPLE_RATE = 22050;
/** Frames a second of features and activations. Frame n is centred on n / FRAME_RATE seconds. */
export const FRAME_RATE = 50;

type Series = ArrayLike<number>;

/** The mean from `start` up to but not including `end`, both cut to the series; 0 if that is empty. */
export function mean(values: Series, start = 0, end = values.length): number {
  const [from, to] = [Math.max(0, start), Math.min(values.length, end)];
  let sum = 0;
  for (let i = from; i < to; i++) sum += values[i]!;
  return to > from ? sum / (to - from) : 0;
}

/** The greatest value from `start` up to but not including `end`, and never under 0. */
export function peak(values: Series, start = 0, end = values.length): number {
  const to = Math.min(values.length, end);
  let greatest = 0;
  for (let i = Math.max(0, start); i < to; i++)
    if (values[i]! > greatest) greatest = values[i]!;
  return greatest;
}

export function quantile(values: Series, fraction: number): number {
  return (
    Float64Array.from(values).sort()[
      Math.round(fraction * (values.length - 1))
    ] ?? 0
  );
}

/** Each value less the one before it. */
export function steps(values: number[]): number[] {
  return values.slice(1).map((value, i) => value - values[i]!);
}

/** Mean square of the sound between two times in seconds. */
export function power(
  sound: Float32Array,
  startSec: number,
  endSec: number,
): number {
  const from = Math.max(0, Math.round(startSec * SAMPLE_RATE));
  const to = Math.min(sound.length, Math.round(endSec * SAMPLE_RATE));
  let sum = 0;
  for (let i = from; i < to; i++) sum += sound[i]! * sound[i]!;
  return to > from ? sum / (to - from) : 0;
}
