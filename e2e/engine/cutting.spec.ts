import { readFileSync, writeFileSync } from "node:fs";
import { analyseMix } from "@/services/engine/analyseMix";
import { clipOf, colourClip, movingClip } from "../../tools/fixtures/clips";
import { ffmpeg, fixture, rendered } from "../../tools/fixtures/ffmpeg";
import { framesOf } from "../../tools/fixtures/reopen";
import { clickSong } from "../../tools/fixtures/songs";
import { synthesiseBeatless } from "../../tools/synth/beatless";
import { expect, expectNothingOpen, test } from "./support/engine";

const SCENERY =
  "color=gray:s=160x36,noise=alls=40,trim=end_frame=1,scale=1600:360,format=gray,format=rgb24";

/** A red square, 80 pixels wide, crosses grey scenery while the camera pans. */
const crossing = (panSpeed: number) =>
  rendered("crossing.mp4", [
    "-filter_complex",
    `${SCENERY},loop=-1:1,setpts=N/25/TB,crop=640:360:t*${panSpeed}:0[back];color=red:s=80x80[subject];[back][subject]overlay=t*140:140`,
    ...["-t", 4, "-preset", "veryfast", "-pix_fmt", "yuv420p"],
  ]);

for (const [camera, panSpeed] of [
  ["still", 0],
  ["panning", 200],
] as const)
  test(`a subject that crosses before a ${camera} camera stays in a 9:16 crop`, async ({
    engine,
  }) => {
    const mix = await engine.plan([crossing(panSpeed)], {
      exportLengthSec: 3,
      pace: "calm",
    });
    const [width, height] = [45, 80];
    const holdsSubject = (frame: Buffer) => {
      const row = frame.subarray((3 * width * height) / 2);
      const isRed = Array.from(
        { length: width },
        (_, x) => row[3 * x]! - row[3 * x + 1]! > 100,
      );
      return isRed.includes(true) && !isRed[0] && !isRed.at(-1);
    };
    const frames = framesOf(await engine.export(mix), width, height);
    expect(
      frames.filter(holdsSubject).length / frames.length,
    ).toBeGreaterThanOrEqual(0.9);
  });

test("the subject is found in a turned clip and in a photo", async ({
  engine,
}) => {
  const picture = (filters: string) => [
    "-filter_complex",
    `${SCENERY},crop=640:360,drawbox=440:140:80:80:red:fill${filters}`,
  ];
  const photo = rendered("right.jpg", [...picture(""), "-frames:v", 1]);
  const sideways = rendered("sideways.mp4", [
    ...picture(",transpose=clock,loop=-1:1,setpts=N/25/TB"),
    ...["-t", 2, "-pix_fmt", "yuv420p"],
  ]);
  const turned = rendered("turned.mp4", [
    "-i",
    sideways,
    "-c",
    "copy",
    "-metadata:s:v",
    "rotate=90",
  ]);
  const { mix } = await engine.plan([photo, turned]);
  expect(mix.media.map(({ width }) => width)).toEqual([640, 640]);
  expect(mix.cuts).toHaveLength(2);
  for (const { cropPath } of mix.cuts)
    expect(cropPath[0]!.x).toBeCloseTo(0.75, 1);
});

const FLAWS = { black: "drawbox=c=black:t=fill", blurred: "gblur=sigma=2" };

for (const [flaw, filter] of Object.entries(FLAWS))
  test(`a clip whose first half is ${flaw} is cut from its second half`, async ({
    engine,
  }) => {
    const clip = clipOf("testsrc2", [`${filter}:enable='lt(t,3)'`], {
      seconds: 6,
      size: "640x360",
    });
    for (const strictTimeline of [false, true]) {
      const { mix } = await engine.plan([clip], {
        exportLengthSec: 8,
        strictTimeline,
      });
      expect(
        Math.min(...mix.cuts.map((cut) => cut.sourceInSec)),
      ).toBeGreaterThanOrEqual(3);
    }
  });

test("half an hour of footage is sampled from end to end", async ({
  engine,
}) => {
  const short = movingClip({ size: "64x36", fps: 10 });
  const long = rendered("long.mp4", [
    "-stream_loop",
    449,
    "-i",
    short,
    "-c",
    "copy",
  ]);
  const planned = await engine.plan([long], { exportLengthSec: 6 });
  const { surveys, mix } = await analyseMix(engine.client, planned.mix, "pro");
  const times = surveys[mix.media[0]!.id]!.moments.map(({ t }) => t);
  expect(times.length).toBeLessThan(300);
  expect(times.at(-1)! - times[0]!).toBeGreaterThan(1500);
  await expectNothingOpen(engine);
});

test("a cancelled survey stops, and a clip that has broken since is skipped by name", async ({
  engine,
}) => {
  const whole = movingClip();
  const broken = engine.newPath("mp4");
  writeFileSync(broken, readFileSync(whole));
  const { mix } = await engine.plan([whole, broken]);
  const forget = () =>
    Promise.all(mix.media.map(({ id }) => engine.api.forget(id)));

  await forget();
  const control = new AbortController();
  const transfer = {
    signal: control.signal,
    onProgress: () => control.abort(),
  };
  await expect(
    analyseMix(engine.client, mix, "pro", transfer),
  ).rejects.toMatchObject({ code: "cancelled" });
  await expectNothingOpen(engine);

  writeFileSync(broken, readFileSync(whole).subarray(0, 2000));
  await forget();
  const result = await analyseMix(engine.client, mix, "pro");
  expect(result.skipped).toEqual([
    { item: mix.media[1], reason: "This clip is damaged or incomplete." },
  ]);
  expect(new Set(result.mix.cuts.map((cut) => cut.mediaItemId))).toEqual(
    new Set([mix.media[0]!.id]),
  );
});

const RATE = 22_050;

const beatless = (kind: "silence" | "noise" | "speech") =>
  fixture(`${kind}.wav`, RATE, (path) => {
    const sound =
      kind === "silence"
        ? new Float32Array(10 * RATE)
        : synthesiseBeatless(kind, 10, RATE, 1);
    ffmpeg(
      ["-f", "f32le", "-ar", RATE, "-i", "-", path],
      new Uint8Array(sound.buffer),
    );
  });

test("silence, noise, speech and a 2 s song each give a mix", async ({
  engine,
}) => {
  const clips = [colourClip("d03030"), colourClip("3050d0")];
  for (const kind of ["silence", "noise", "speech"] as const) {
    const { mix } = await engine.plan(
      clips,
      { exportLengthSec: 4 },
      beatless(kind),
    );
    expect(mix.cuts.at(-1)!.endSec, kind).toBe(4);
    expect(mix.cuts.length, kind).toBeGreaterThan(1);
    if (kind !== "speech") expect(mix.beatMap!.hasClearBeat, kind).toBe(false);
  }
  const song = clickSong({ seconds: 2, name: "short.wav" });
  const { mix } = await engine.plan(clips, { exportLengthSec: 20 }, song);
  expect(mix.cuts.at(-1)!.endSec).toBe(2);
});

test("one dark 2 s clip fills a song with a 15 s beatless tail", async ({
  engine,
}) => {
  const song = rendered("tail.wav", [
    "-i",
    clickSong({ name: "head.wav" }),
    "-af",
    "apad=pad_dur=15",
  ]);
  const dark = colourClip("050505", { seconds: 2 });
  const { mix } = await engine.plan([dark], { exportLengthSec: 60 }, song);
  expect(mix.cuts.at(-1)!.endSec).toBe(27);
  for (const cut of mix.cuts)
    expect(cut.sourceInSec + cut.endSec - cut.startSec).toBeLessThan(2.04);
});
