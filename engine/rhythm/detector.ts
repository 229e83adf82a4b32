import { mean, quantile } from "./series";
import type { Work } from "./work";

export type Activations = {
  /** For each frame, the chance that a beat falls on it. */
  beat: Float32Array;
  /** For each frame, the log odds that a beat there starts a bar. */
  downbeat: Float32Array;
};

export function* detectBeats(channels: Float32Array[]): Work<Activations> {
  const sum = (rows: number[]): Float32Array =>
    channels[0]!.map((_, i) => mean(rows.map((row) => channels[row]![i]!)));
  const rise = sum([
    16, 16, 17, 17, 18, 19, 20, 21, 22, 23, 24, 25, 26, 28, 30,
  ]);
  yield 0.5;
  const top = quantile(rise, 0.99) + 0.5;
  return {
    beat: rise.map((v) => Math.min(1, Math.max(0, v / top))),
    downbeat: sum([33, 34, 37, 42, 43, 47]).map((v) => v - 1),
  };
}
