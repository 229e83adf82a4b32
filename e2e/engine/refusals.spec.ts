import { truncateSync, writeFileSync, copyFileSync } from "node:fs";
import {
  colourClip,
  colourPhoto,
  movingClip,
} from "../../tools/fixtures/clips";
import { rendered } from "../../tools/fixtures/ffmpeg";
import { inspect } from "../../tools/fixtures/reopen";
import { clickSong } from "../../tools/fixtures/songs";
import { MAX_PHOTO_BYTES, MAX_SONG_BYTES } from "@/mix/limits";
import { expect, expectNothingOpen, test } from "./support/engine";
import { altered, fileOf, firstHalf } from "./support/files";

const faultOf = (call: Promise<unknown>) =>
  call.then(
    () => "accepted",
    ({ code, message }) => `${code}: ${message}`,
  );

test("clips and photos that cannot be used are refused with the cause", async ({
  engine,
}) => {
  const jpeg = rendered("busy.jpg", ["-i", movingClip(), "-frames:v", 1]);
  const heavy = engine.newPath("jpg");
  copyFileSync(jpeg, heavy);
  truncateSync(heavy, MAX_PHOTO_BYTES + 1);
  const vast = altered(jpeg, "vast.jpg", (bytes) => {
    bytes.writeUInt32BE(0x5000_5000, bytes.indexOf("ffc00011", "hex") + 5);
  });
  const cases: [string, RegExp][] = [
    [fileOf("empty.mp4", ""), /^damaged: .*empty/],
    [
      fileOf("notes.mp4", "Shopping: eggs, milk\n".repeat(99)),
      /not a video or a photo/,
    ],
    [
      altered(movingClip(), "no-index.mp4", firstHalf),
      /^damaged: .*incomplete/,
    ],
    [altered(jpeg, "half.jpg", firstHalf), /^damaged: This photo/],
    [
      altered(colourPhoto("d03030", { name: "a.png" }), "half.png", firstHalf),
      /^damaged: This photo/,
    ],
    [clickSong(), /sound but no picture/],
    [
      rendered("old.mp4", ["-i", colourClip("d03030"), "-c:v", "mpeg4"]),
      /^unsupported: .*MPEG-4/,
    ],
    [
      fileOf("IMG.heic", "\0\0\0\x18ftypheic\0\0\0\0mif1heic"),
      /^unsupported: .*HEIC/,
    ],
    [vast, /^too-large: .*210 megapixels/],
    [heavy, /^too-large: .*200 MB/],
    [engine.newPath("mp4"), /^missing/],
  ];
  for (const [file, cause] of cases)
    expect
      .soft(await faultOf(engine.api.probeMedia(engine.open(file))), file)
      .toMatch(cause);
  await expectNothingOpen(engine);
});

test("a codec that the device lacks is named", async ({ engineWith }) => {
  const engine = await engineWith(() => {
    VideoDecoder.isConfigSupported = async () => ({ supported: false });
    OfflineAudioContext.prototype.decodeAudioData = () =>
      Promise.reject(new Error("No"));
  });
  const hevc = colourClip("d03030", {
    seconds: 0.2,
    encode: ["-c:v", "libx265", "-x265-params", "log-level=none"],
  });
  const alac = clickSong({
    name: "a.m4a",
    seconds: 1,
    encode: ["-c:a", "alac"],
  });
  expect(await faultOf(engine.api.probeMedia(engine.open(hevc)))).toMatch(
    /^unsupported: .*HEVC/,
  );
  expect(await faultOf(engine.api.probeSong(engine.open(alac)))).toMatch(
    /^unsupported: .*ALAC/,
  );
});

test("songs that cannot be used are refused with the cause", async ({
  engine,
}) => {
  const aac = clickSong({ name: "a.m4a" });
  const heavy = engine.newPath("wav");
  writeFileSync(heavy, "RIFF");
  truncateSync(heavy, MAX_SONG_BYTES + 1);
  const silence = ["-f", "lavfi", "-i", "anullsrc=r=8000:cl=mono"];
  const cases: [string, RegExp][] = [
    [fileOf("empty.mp3", ""), /^damaged: .*empty/],
    [fileOf("notes.mp3", "Shopping: eggs, milk\n".repeat(99)), /not a song/],
    [altered(aac, "half.m4a", firstHalf), /^damaged: .*incomplete/],
    [
      altered(
        aac,
        "bought.m4p",
        (bytes) => void bytes.write("drms", bytes.lastIndexOf("mp4a")),
      ),
      /^protected/,
    ],
    [colourClip("d03030"), /no sound/],
    [
      rendered("long.flac", [...silence, "-t", 21 * 60]),
      /^too-large: .*20 minutes/,
    ],
    [heavy, /^too-large: .*500 MB/],
  ];
  for (const [file, cause] of cases)
    expect
      .soft(await faultOf(engine.api.probeSong(engine.open(file))), file)
      .toMatch(cause);
});

test("the page can open no connection", async ({ engine, page }) => {
  await engine.api.pause();
  page.removeAllListeners("console");
  const blocked = await page.evaluate(() => {
    const violation = new Promise((resolve) =>
      addEventListener("securitypolicyviolation", (event) =>
        resolve(event.effectiveDirective),
      ),
    );
    fetch("data:,x").catch(() => {});
    return violation;
  });
  expect(blocked).toBe("connect-src");
});

test("a download that broke off is used as far as it goes", async ({
  engine,
}) => {
  const clip = movingClip({ encode: ["-movflags", "faststart"] });
  const song = clickSong({ seconds: 6 });
  const mix = await engine.plan(
    [altered(clip, "half.mp4", firstHalf)],
    { exportLengthSec: 20 },
    altered(song, "half.mp3", firstHalf),
  );
  expect(mix.mix.media[0]!.durationSec).toBeCloseTo(2, 0);
  expect(mix.scene.cuts.at(-1)!.endSec).toBeCloseTo(3, 0);
  expect(Number(inspect(await engine.export(mix)).format.duration)).toBeCloseTo(
    3,
    0,
  );
});
