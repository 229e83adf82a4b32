import { expect, test } from "vitest";
import { fMeasure } from "../../../tools/bench/fMeasure";
import { analyse, distance, drumPattern, song } from "./support";

test.each([70, 87, 128, 140, 174, 180])(
  "drums at %i BPM get that tempo, and beats within 2 ms of the attack",
  async (bpm) => {
    const { sound, beats } = drumPattern(bpm, 20);
    const map = await analyse(sound);
    expect(map.bpm).toBeCloseTo(bpm, 1);
    expect(
      Math.max(...beats.map((time) => distance(time, map.beats))),
    ).toBeLessThan(0.002);
  },
);

test("the grid runs on through a silent intro, break and tail", async () => {
  const { sound, beats } = drumPattern(
    126,
    50,
    (time) => (time > 5 && time < 17) || (time > 24 && time < 35),
  );
  const map = await analyse(sound);
  expect(map.beats).toHaveLength(beats.length);
  expect(
    Math.max(...beats.map((time) => distance(time, map.beats))),
  ).toBeLessThan(0.003);
});

test("the volume changes nothing", async () => {
  const { sound } = song({ style: "pop", bpm: 104, seconds: 15 });
  const [loud, quiet] = [
    await analyse(sound),
    await analyse(sound.map((sample) => sample / 256)),
  ];
  expect(fMeasure(loud.beats, quiet.beats, 0.001)).toBe(1);
  expect(fMeasure(loud.downbeats, quiet.downbeats, 0.001)).toBe(1);
});

test.each([
  ["rock", 132],
  ["blues", 112],
  ["reggae", 150],
  ["hipHop", 92],
  ["waltz", 150],
] as const)("%s at %i BPM gets its beats and downbeats", async (style, bpm) => {
  const { sound, beats, downbeats } = song({
    style,
    bpm,
    seconds: 20,
    firstBeatSec: -0.7,
  });
  const map = await analyse(sound);
  expect(fMeasure(beats, map.beats, 0.02)).toBeGreaterThan(0.95);
  expect(fMeasure(downbeats, map.downbeats, 0.02)).toBeGreaterThan(0.9);
});

test.each([
  ["sways", (beat: number) => 1 + 0.04 * Math.sin(beat / 5)],
  ["speeds up", (beat: number) => 0.9 + beat / 300],
  ["jumps", (beat: number) => (beat < 32 ? 1 : 1.15)],
])("beats follow a tempo that %s", async (_, rubato) => {
  const { sound, beats } = song({ style: "disco", bpm: 116, rubato });
  expect(fMeasure(beats, (await analyse(sound)).beats, 0.02)).toBeGreaterThan(
    0.95,
  );
});
