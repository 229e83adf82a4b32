import fc from "fast-check";
import { newMix } from "../../newMix";
import type { Cut } from "../../schema/cut";
import type { MediaItem } from "../../schema/media";
import type { Mix, Project } from "../../schema/mix";
import type { BeatMap, Section } from "../../schema/song";
import type { Moment, Survey, Surveys } from "../../schema/survey";
import type { Tier } from "../../tiers";
import { planMix } from "../planMix";

/** A clip of that length, or a photo for 0. Ids run A, B, C. */
export const itemsOf = (lengths: number[]): MediaItem[] =>
  lengths.map((durationSec, orderIndex) => {
    const id =
      orderIndex < 26 ? String.fromCharCode(65 + orderIndex) : `Z${orderIndex}`;
    return {
      id,
      projectId: "p",
      assetId: id,
      fileUri: id,
      fileName: `${id}.mp4`,
      kind: durationSec > 0 ? "video" : "photo",
      durationSec,
      width: 1920,
      height: 1080,
      isHdr: false,
      orderIndex,
      kenBurns: null,
      missing: false,
    };
  });

/** Sections go by bar: `["drop", 8, 16]`. */
type Part = [Section["kind"], number, number];

export function beatMapOf(
  beats: number[],
  { meter = 4, pickup = 0, parts = [] as Part[] } = {},
): BeatMap {
  const downbeats = beats.filter((_, i) => i % meter === pickup % meter);
  return {
    bpm:
      beats.length > 1
        ? (60 * (beats.length - 1)) / (beats.at(-1)! - beats[0]!)
        : 120,
    beats,
    downbeats,
    sections: parts
      .filter(([, , to]) => to < downbeats.length)
      .map(([kind, from, to]) => ({
        kind,
        start: downbeats[from]!,
        end: downbeats[to]!,
      })),
    hasClearBeat: true,
    waveform: [],
    barEnergy: downbeats.map(() => 0.5),
  };
}

export const steadyBeats = (bpm: number, seconds: number, first = 0) =>
  Array.from(
    { length: Math.ceil(((seconds - first) * bpm) / 60) },
    (_, i) => first + (i * 60) / bpm,
  );

export function mixOf({
  lengths = [10, 10, 10],
  durationSec = 60,
  beatMap = beatMapOf(steadyBeats(120, durationSec)),
  ...project
}: {
  lengths?: number[];
  durationSec?: number;
  beatMap?: BeatMap;
} & Partial<Project> = {}): Mix {
  const blank = newMix({ id: "p", name: "p", seed: 1, createdAt: "" }, {});
  return {
    ...blank,
    project: { ...blank.project, ...project },
    song: { id: "s", source: "file", uri: "s", title: "s", durationSec },
    beatMap: { ...beatMap, songId: "s" },
    media: itemsOf(lengths),
  };
}

export const planned = (
  mix: Mix,
  surveys: Surveys = {},
  tier: Tier = "pro",
): Mix => ({
  ...mix,
  ...planMix(mix, surveys, tier),
});

export const surveyOf = (
  seconds: number,
  at: (t: number) => Partial<Moment>,
): Survey => ({
  moments: Array.from({ length: Math.ceil(seconds * 5) || 1 }, (_, i) => ({
    t: i / 5,
    quality: 1,
    liveliness: 0,
    x: 0.5,
    y: 0.5,
    certainty: 0.8,
    opensShot: false,
    ...at(i / 5),
  })),
});

export const lengthOf = (cut: Cut) => cut.endSec - cut.startSec;
export const orderOf = ({ cuts }: Mix) =>
  cuts.map((cut) => cut.mediaItemId).join("");

const between = (min: number, max: number) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);

/** Any tempo, drifting or not, in any meter, with any sections. */
const anySong = fc
  .record({
    durationSec: between(0.5, 90),
    bpm: between(55, 210),
    drift: fc.constantFrom(0, 0.1),
    first: between(0, 3),
    meter: fc.constantFrom(4, 4, 3, 2),
    pickup: fc.nat(3),
    runs: fc.array(
      fc.tuple(
        fc.constantFrom("intro", "buildup", "drop", "break", "outro"),
        fc.nat(3),
        fc.integer({ min: 1, max: 6 }),
      ),
      { maxLength: 6 },
    ),
  })
  .map(({ durationSec, bpm, drift, first, runs, ...bars }) => {
    const beats = [];
    for (
      let t = first;
      t < durationSec;
      t += (60 / bpm) * (1 + drift * Math.sin(t))
    )
      beats.push(t);
    let bar = 0;
    const parts = runs.map(([kind, gap, length]): Part => [
      kind,
      (bar += gap),
      (bar += length),
    ]);
    return { durationSec, beatMap: beatMapOf(beats, { ...bars, parts }) };
  });

export const anyMix = fc
  .record({
    song: anySong,
    lengths: fc.array(
      fc.oneof(fc.constant(0), between(0.05, 2), between(2, 40)),
      { minLength: 1, maxLength: 30 },
    ),
    seed: fc.integer(),
    exportLengthSec: fc.oneof(between(0.5, 60), fc.constant(1200)),
    songStartSec: fc.option(between(0, 100)),
    strictTimeline: fc.boolean(),
    pace: fc.constantFrom("calm", "normal", "fast"),
    format: fc.constantFrom("9:16", "16:9"),
  })
  .map(({ song, ...rest }) => mixOf({ ...song, ...rest }));

/** Wild surveys for two items in three, some of them of the first third only. */
export const wildSurveys = ({ media, project }: Mix): Surveys => {
  const noise = (t: number, salt: number) =>
    Math.abs(Math.sin(t * 91.7 + salt + project.seed) * 437) % 1;
  return Object.fromEntries(
    media
      .filter(({ orderIndex }) => orderIndex % 3 < 2)
      .map(({ id, durationSec, orderIndex }) => [
        id,
        surveyOf(durationSec / (orderIndex % 2 ? 3 : 1), (t) => ({
          quality: noise(t, 1),
          liveliness: noise(t, 2),
          x: noise(t, 3),
          y: noise(t, 4),
          certainty: noise(t, 5),
          opensShot: noise(t, 6) > 0.95,
        })),
      ]),
  );
};
