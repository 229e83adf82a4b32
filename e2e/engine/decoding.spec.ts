import {
  CLOCK_RATE,
  clipOf,
  clockClip,
  colourClip,
  colourPhoto,
} from "../../tools/fixtures/clips";
import { rendered } from "../../tools/fixtures/ffmpeg";
import { framesOf } from "../../tools/fixtures/reopen";
import { clickSong } from "../../tools/fixtures/songs";
import type { PlannedFiles } from "../../tools/cli/planFiles";
import { expect, test } from "./support/engine";
import { altered, withOrientation, withRotation } from "./support/files";

/** The same mix as equal cuts, one an item, each from the item's start. */
function inOrder(planned: PlannedFiles, seconds: number): PlannedFiles {
  const { media } = planned.mix;
  const cuts = media.map((item, index) => ({
    ...planned.scene.cuts[0]!,
    id: `cut-${index}`,
    index,
    mediaItemId: item.id,
    startSec: index * seconds,
    endSec: (index + 1) * seconds,
    sourceInSec: 0,
    cropPath: [],
  }));
  return { ...planned, scene: { ...planned.scene, media, cuts } };
}

const clockOf = ([, green]: Buffer) => green! / CLOCK_RATE;

test("each frame comes from its true time, however the clip keeps time", async ({
  engine,
}) => {
  const uneven = ["select='gte(mod(t,0.5),0.25)+not(mod(n,4))'"];
  const clips = [
    {
      from: 0,
      file: clockClip({ name: "late.mp4", encode: ["-output_ts_offset", 1.5] }),
    },
    {
      from: 0,
      file: clockClip(
        { name: "15-and-60.mp4", fps: 60, encode: ["-fps_mode", "vfr"] },
        uneven,
      ),
    },
    { from: 0, file: clockClip({ name: "240.mp4", fps: 240 }) },
    {
      from: 0,
      file: clockClip({
        name: "fragments.mp4",
        encode: ["-movflags", "frag_keyframe+empty_moov"],
      }),
    },
    {
      from: 1.3,
      file: rendered("trimmed.mp4", [
        "-ss",
        1.3,
        "-i",
        clockClip(),
        "-c",
        "copy",
      ]),
    },
  ];
  const mix = inOrder(await engine.plan(clips.map(({ file }) => file)), 1);
  const times = framesOf(await engine.export(mix)).map(clockOf);
  expect(times).toHaveLength(30 * clips.length);
  times.forEach((time, n) => {
    const { from, file } = clips[Math.floor(n / 30)]!;
    // One grey level is half a frame, and a 15 fps frame lasts two.
    expect(
      Math.abs(time - from - (n % 30) / 30),
      `${file}, frame ${n % 30}`,
    ).toBeLessThan(0.11);
  });
});

test("a clip with B-frames and a late start does not open on black", async ({
  engine,
}) => {
  const clip = colourClip("30b040", {
    encode: ["-bf", 3, "-output_ts_offset", 0.7],
  });
  const mix = inOrder(await engine.plan([clip]), 0.2);
  expect(mix.mix.media[0]!.durationSec).toBeCloseTo(4, 2);
  for (const file of [await engine.export(mix), await engine.still(mix, 0)])
    expect(framesOf(file)[0]![1]).toBeGreaterThan(0xa0);
});

const LETTER_F = ["60:h=200", "120:h=40:x=90:y=60", "90:h=40:x=90:y=140"].map(
  (box, i) => `drawbox=c=white:t=fill:w=${box}${i ? "" : ":x=30:y=60"}`,
);
/** What undoes each EXIF orientation, from 1 to 8. */
const STORED_AS = [
  "null",
  "hflip",
  "hflip,vflip",
  "vflip",
  "transpose=0",
  "transpose=2",
  "transpose=3",
  "transpose=1",
];
const TURNS = { 0: 1, 90: 6, 180: 3, 270: 8 };

test("a letter F is upright in thumbnail, preview and export", async ({
  engine,
}) => {
  const letter = (orientation: number) =>
    clipOf("color=black", [...LETTER_F, STORED_AS[orientation - 1]!], {
      size: "216x384",
      seconds: 1,
    });
  const clips = Object.entries(TURNS).map(([degrees, orientation]) =>
    altered(
      letter(orientation),
      `turned-${degrees}.mp4`,
      withRotation(+degrees),
    ),
  );
  const photos = STORED_AS.map((_, i) =>
    altered(
      rendered("f.jpg", ["-i", letter(i + 1), "-frames:v", 1]),
      `exif-${i + 1}.jpg`,
      withOrientation(i + 1),
    ),
  );
  const files = [...clips, ...photos];
  const mix = inOrder(await engine.plan(files, { framing: "whole" }), 0.1);
  const exported = framesOf(await engine.export(mix), 9, 16);
  const [upright] = framesOf(letter(1), 9, 16);
  const difference = (seen: Buffer) =>
    seen.reduce((sum, level, i) => sum + Math.abs(level - upright![i]!), 0) /
    seen.length;

  for (const [index, file] of files.entries()) {
    expect(mix.mix.media[index], file).toMatchObject({
      width: 216,
      height: 384,
    });
    const seen = {
      thumbnail: framesOf(await engine.thumbnail(file), 9, 16)[0]!,
      preview: framesOf(await engine.still(mix, 3 * index), 9, 16)[0]!,
      export: exported[3 * index]!,
    };
    for (const [where, picture] of Object.entries(seen))
      expect(difference(picture), `${where} of ${file}`).toBeLessThan(18);
  }
});

test("a file is known by its contents, whatever its name", async ({
  engine,
}) => {
  const probe = (file: string) => engine.api.probeMedia(engine.open(file));
  const stretched = clipOf("testsrc2", ["setsar=4/3"], { size: "240x180" });
  expect(await probe(altered(stretched, `it's a "clip" 🎬.JPG`))).toEqual({
    kind: "video",
    durationSec: 4,
    width: 320,
    height: 180,
    isHdr: false,
  });
  for (const name of ["a.png", "a.webp", "a.gif", "a.bmp", "a.jpg"])
    expect(
      await probe(altered(colourPhoto("3050d0", { name }), `${name}.MOV`)),
    ).toMatchObject({
      kind: "photo",
      width: 640,
      height: 480,
    });
  const song = clickSong({
    name: "a.ogg",
    encode: ["-metadata", "title=Café ☕"],
  });
  expect(
    await engine.api.probeSong(engine.open(altered(song, "song.MP3"))),
  ).toEqual({
    durationSec: expect.closeTo(12, 1),
    title: "Café ☕",
  });
});

test("the self-test finds what this browser can do", async ({ engine }) => {
  expect(await engine.api.checkDevice()).toEqual({
    decodes: expect.arrayContaining(["H.264", "VP9"]),
    resolutions: [720, 1080, 2160],
    showsHdr: true,
  });
});

test("the self-test notices a weak encoder and HDR that comes out pale", async ({
  engineWith,
}) => {
  const engine = await engineWith(() => {
    VideoEncoder.isConfigSupported = async (config) => {
      if (config.width > 1920) throw new TypeError("Too large");
      return { supported: true, config };
    };
    const { configure } = VideoDecoder.prototype;
    const colorSpace = {
      primaries: "bt709",
      transfer: "bt709",
      matrix: "bt709",
      fullRange: false,
    } as const;
    VideoDecoder.prototype.configure = function (config) {
      configure.call(this, { ...config, colorSpace });
    };
  });
  expect(await engine.api.checkDevice()).toMatchObject({
    resolutions: [720, 1080],
    showsHdr: false,
  });
});
