import type { Scene } from "../scene";
import { FPS, toFrame, toSeconds } from "../time";
import type { Rhythm } from "./description";

/** Keeps any second, ends included, to three flashes (WCAG 2.3.1). */
const FLASH_GAP_FRAMES = FPS / 3 + 1;

/** The age of a beat that has not come yet: long enough to have died away. */
const LONG_AGO_SEC = 60;

function ageOf(frames: number[], frame: number): number {
  const last = frames.findLast((each) => each <= frame);
  return last === undefined ? LONG_AGO_SEC : toSeconds(frame - last);
}

function flashFrames(beats: number[]): number[] {
  const flashes: number[] = [];
  for (const beat of beats) {
    const last = flashes.at(-1) ?? -Infinity;
    if (beat - last >= FLASH_GAP_FRAMES) flashes.push(beat);
  }
  return flashes;
}

function beatsSoFar(beats: number[], frame: number): number {
  const index = beats.findLastIndex((beat) => beat <= frame);
  const last = beats[index];
  if (last === undefined) return 0;
  const next = beats[index + 1] ?? 2 * last - (beats[index - 1] ?? -FPS);
  return index + (frame - last) / Math.max(1, next - last);
}

/** Beats are rounded to frames as cuts are, so both land together. */
export function rhythmAt(scene: Scene, frame: number): Rhythm {
  const beats = scene.beats.map(toFrame);
  return {
    beats: beatsSoFar(beats, frame),
    beatAge: ageOf(beats, frame),
    barAge: ageOf(scene.downbeats.map(toFrame), frame),
    flashAge: ageOf(flashFrames(beats), frame),
  };
}
