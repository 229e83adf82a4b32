import { colourClip, colourPhoto } from "../../tools/fixtures/clips";
import {
  framesOf,
  inspect,
  kicksOf,
  soundOf,
} from "../../tools/fixtures/reopen";
import { clickSong } from "../../tools/fixtures/songs";
import { expect, expectNothingOpen, test } from "./support/engine";

const FPS = 30;
const dark = () => colourClip("202020");
const light = () => colourClip("e0e0e0", { fps: 24 });

/** The times at which the picture passes mid-grey, between frames in a fade. */
function changesOf(file: string, fades: boolean) {
  const levels = framesOf(file).map(([, green]) => green! - 128);
  return levels.flatMap((level, n) => {
    const before = levels[n - 1] ?? level;
    if (level < 0 === before < 0) return [];
    return (n - (fades ? level / (level - before) : 0)) / FPS;
  });
}

const distanceTo = (times: number[]) => (time: number) =>
  Math.min(...times.map((each) => Math.abs(each - time)));

test("the last of 40 fades is as close to its kick as the first", async ({
  engine,
}) => {
  const cards = [dark(), colourPhoto("e0e0e0")];
  const mix = await engine.plan(
    cards,
    {
      exportLengthSec: 19.2,
      pace: "fast",
      transitionIds: ["fade"],
      songStartSec: 0,
    },
    clickSong({ bpm: 128, seconds: 24 }),
  );
  const out = await engine.export(mix);
  const changes = changesOf(out, true);
  expect(changes.length).toBeGreaterThanOrEqual(39);
  // The last kicks have faded out, so the grid is carried on from an early one.
  const first = kicksOf(out)[2]!;
  const grid = Array.from(
    { length: 48 },
    (_, i) => first + ((i - 4) * 60) / 128,
  );
  expect(Math.max(...changes.map(distanceTo(grid)))).toBeLessThan(0.02);
  await expectNothingOpen(engine);
  expect((await engine.census()).mostDecoders).toBeLessThanOrEqual(3);
});

const SONGS = {
  "clicks.mp3": ["-ar", 44_100],
  "clicks.m4a": [],
  "clicks.opus": [],
  "clicks.flac": ["-ar", 96_000],
};

for (const [name, encode] of Object.entries(SONGS))
  test(`a click of ${name} and its cut are together in the export`, async ({
    engine,
  }) => {
    const song = clickSong({ name, encode, firstBeatSec: 0.5 });
    const mix = await engine.plan(
      [dark(), light()],
      { pace: "fast", exportLengthSec: 1.6 },
      song,
    );
    const out = await engine.export(mix);
    const kicks = kicksOf(out).filter((time) => time > 0.1 && time < 1.2);
    expect(kicks).toHaveLength(2);
    for (const kick of kicks) {
      const inSong = kick + mix.scene.songStartSec;
      expect(Math.abs(inSong - Math.round(2 * inSong) / 2)).toBeLessThan(0.001);
      expect(distanceTo(changesOf(out, false))(kick)).toBeLessThan(0.005);
    }
  });

test("the file is constant-rate BT.709 H.264 with AAC, and tells nothing of its sources", async ({
  engine,
}) => {
  const tags = [
    "-metadata",
    "location=+38.7-009.1/",
    "-metadata",
    "title=Secret",
  ];
  const clip = colourClip("d03030", { encode: tags, fps: 25 });
  const out = await engine.export(
    await engine.plan([clip], {}, clickSong({ encode: tags })),
  );
  const { video, audio, format } = inspect(out);
  expect(video).toMatchObject({
    codec_name: "h264",
    pix_fmt: "yuv420p",
    width: 720,
    height: 1280,
    nb_frames: "60",
    avg_frame_rate: "30/1",
    start_time: "0.000000",
    color_space: "bt709",
    color_primaries: "bt709",
    color_transfer: "bt709",
    color_range: "tv",
  });
  expect(audio).toMatchObject({
    codec_name: "aac",
    channels: 2,
    start_time: "0.000000",
  });
  expect(video.duration).toBe("2.000000");
  expect(Number(format.duration)).toBeCloseTo(2, 1);
  expect(JSON.stringify([video, audio, format.tags])).not.toMatch(
    /Secret|38\.7/,
  );
});

test("the song goes on under the outro and fades to silence", async ({
  engine,
}) => {
  const out = await engine.export(
    await engine.plan([dark()], {
      tier: "free",
      songStartSec: 0,
      exportLengthSec: 1.2,
    }),
  );
  expect(inspect(out).video.nb_frames).toBe("96");
  const sound = soundOf(out);
  const peak = (from: number, to: number) =>
    Math.max(...sound.subarray(from * 48_000, to * 48_000).map(Math.abs));
  expect(peak(1.4, 2.1)).toBeGreaterThan(0.4);
  expect(peak(2.9, 3.2)).toBeLessThan(0.25);
});

test("a mix is made in a hidden page without AudioEncoder and AudioDecoder", async ({
  engineWith,
}) => {
  const engine = await engineWith(() => {
    for (const name of [
      "AudioEncoder",
      "AudioDecoder",
      "AudioData",
      "EncodedAudioChunk",
    ])
      Reflect.deleteProperty(window, name);
    // The muxer library sleeps once, after the last frame. Any other wait hangs.
    const { setTimeout: real } = window;
    const never = () => 0;
    const once = (wake: () => void) => {
      Object.assign(window, { setTimeout: never });
      real(wake);
    };
    Object.assign(window, {
      setTimeout: once,
      setInterval: never,
      requestAnimationFrame: never,
    });
  });
  const mix = await engine.plan([dark(), light()]);
  const out = await engine.export(mix);
  const inSong =
    kicksOf(out).find((time) => time > 0.1)! + mix.scene.songStartSec;
  expect(inSong % 0.5).toBeCloseTo(0.37, 3);
});
