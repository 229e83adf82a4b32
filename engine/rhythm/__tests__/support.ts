import { FORMS } from "../../../tools/synth/forms";
import {
  synthesiseSong,
  type SongRecipe,
} from "../../../tools/synth/synthesiseSong";
import { RHYTHM_SAMPLE_RATE as RATE, analyseRhythm } from "../analyseRhythm";

export const analyse = (sound: Float32Array) =>
  analyseRhythm(sound, async () => {});

/** The seeds here are far above those of the training songs. */
export const song = (
  recipe: Pick<SongRecipe, "style" | "bpm"> & Partial<SongRecipe>,
) =>
  synthesiseSong({
    form: FORMS.steady,
    seed: 1_000_000 + recipe.bpm,
    rate: RATE,
    firstBeatSec: 0.37,
    ...recipe,
  });

/** Seconds from `time` to the nearest of `times`. */
export const distance = (time: number, times: number[]) =>
  Math.min(...times.map((other) => Math.abs(other - time)));

/** A kick on each beat, a snare on two and four, and a hat between beats. */
export function drumPattern(
  bpm: number,
  seconds: number,
  playsAt = (_time: number) => true,
) {
  const sound = new Float32Array(seconds * RATE);
  const hiss = (i: number) => Math.sin(i * i);
  const add = (time: number, voice: (t: number, i: number) => number) =>
    sound
      .subarray(Math.round(time * RATE), Math.round((time + 0.2) * RATE))
      .forEach((sample, i, hit) => (hit[i] = sample + voice(i / RATE, i)));
  const beats = Array.from(
    { length: Math.ceil(((seconds - 0.37) * bpm) / 60) },
    (_, n) => 0.37 + (n * 60) / bpm,
  );
  beats.forEach((time, n) => {
    if (!playsAt(time)) return;
    add(
      time,
      (t) =>
        0.6 * Math.exp(-20 * t) * Math.cos(2 * Math.PI * 120 * (t - 2 * t * t)),
    );
    if (n % 2) add(time, (t, i) => 0.12 * Math.exp(-35 * t) * hiss(i));
    add(time + 30 / bpm, (t, i) => 0.04 * Math.exp(-80 * t) * hiss(i));
  });
  return { sound, beats };
}
