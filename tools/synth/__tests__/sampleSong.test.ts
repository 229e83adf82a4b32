import { expect, test } from "vitest";
import {
  RHYTHM_SAMPLE_RATE,
  analyseRhythm,
} from "@engine/rhythm/analyseRhythm";
import { renderSampleSong } from "../sampleSong";

test("the built-in song does not clip, and is heard as intro, build-up, drop and outro", async () => {
  const { sampleRate, channels } = renderSampleSong();
  expect(
    channels.every((sound) => sound.every((sample) => Math.abs(sample) < 0.95)),
  ).toBe(true);
  const mono = channels[0]!.filter(
    (_, i) => i % (sampleRate / RHYTHM_SAMPLE_RATE) === 0,
  );
  const map = await analyseRhythm(mono, async () => {});
  expect(map.bpm).toBeCloseTo(124, 1);
  expect(map.sections.map(({ kind }) => kind)).toEqual([
    "intro",
    "buildup",
    "drop",
    "outro",
  ]);
  expect(map.sections[2]!.start).toBeCloseTo(15.534, 2);
});
