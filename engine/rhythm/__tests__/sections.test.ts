import { expect, test } from "vitest";
import { FORMS } from "../../../tools/synth/forms";
import { findSections } from "../sections";
import { analyse, song } from "./support";

test.each([
  ["house", 124],
  ["drumAndBass", 174],
  ["trap", 140],
  ["reggaeton", 96],
] as const)(
  "every drop in %s at %i BPM is found within a beat, after its build-up",
  async (style, bpm) => {
    const { sound, sections } = song({ style, bpm, form: FORMS.club });
    const map = await analyse(sound);
    const drops = (all: typeof sections) =>
      all.filter(({ kind }) => kind === "drop");
    expect(drops(map.sections)).toHaveLength(2);
    drops(map.sections).forEach((drop, i) => {
      expect(Math.abs(drop.start - drops(sections)[i]!.start)).toBeLessThan(
        60 / bpm,
      );
      expect(map.sections.find(({ end }) => end === drop.start)?.kind).toBe(
        "buildup",
      );
      expect(map.barEnergy[map.downbeats.indexOf(drop.start)]).toBeGreaterThan(
        2 * map.barEnergy[1]!,
      );
    });
    expect(map.sections.at(-1)?.kind).toBe("outro");
  },
);

test("a band that plays verses and choruses has no drop", async () => {
  const map = await analyse(
    song({ style: "rock", bpm: 150, form: FORMS.verses }).sound,
  );
  expect(map.hasClearBeat).toBe(true);
  expect(map.sections.filter(({ kind }) => kind !== "intro")).toEqual([]);
});

/** Sections as "kind from-to", for stretches given as [bars, level in dB]. A bar lasts a second. */
function sectionsOf(...stretches: [number, number][]) {
  const levels = stretches.flatMap(([count, level]) =>
    Array<number>(count).fill(level),
  );
  const bars = levels.map((level, i) => ({
    start: i,
    end: i + 1,
    bass: level,
    treble: level,
    loudness: level,
    drive: level,
    energy: 1,
  }));
  return findSections(bars).map(
    ({ kind, start, end }) => `${kind} ${start}-${end}`,
  );
}

test("a steady song has no sections, even with a one-bar stop", () => {
  expect(sectionsOf([16, 0], [1, -20], [16, 0])).toEqual([]);
});

test("a verse a little under its chorus is neither a break nor followed by a drop", () => {
  expect(sectionsOf([8, 0], [16, -5], [8, -1])).toEqual([]);
});

test("a loud end to a build-up does not bring the drop forward", () => {
  expect(sectionsOf([8, 0], [6, -12], [2, -3], [8, 0])).toEqual([
    "break 8-12",
    "buildup 12-16",
    "drop 16-24",
  ]);
});

test("a drop ends when the song settles, and after 32 bars at most", () => {
  expect(sectionsOf([8, 0], [8, -12], [8, 0], [16, -3])).toContain(
    "drop 16-24",
  );
  expect(sectionsOf([8, 0], [8, -12], [64, 0])).toContain("drop 16-48");
});
