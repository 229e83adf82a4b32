import { FPS } from "@/mix/time";
import { colourClip, clipOf, colourPhoto } from "../../tools/fixtures/clips";
import { framesOf, inspect, kicksOf } from "../../tools/fixtures/reopen";
import { clickSong } from "../../tools/fixtures/songs";
import { expect, openApp, test } from "../support/app";
import { makeMix } from "../support/flow";
import { button, exportMix, seekTo } from "../support/preview";

const distance = (a, b) =>
  Math.max(...[0, 1, 2].map((i) => Math.abs(a[i] - b[i])));

test("check 3: every cut lies within 20 ms of a beat at 120 BPM", async ({
  page,
}) => {
  await openApp(page, { tier: "standard" });
  await makeMix(page, {
    media: ["d03030", "30b040", "3050d0"].map((hex) => colourClip(hex)),
    song: clickSong({ bpm: 120, seconds: 8 }),
    options: ["720p", "Fade", "Zoom"],
  });
  const file = await exportMix(page);

  const cuts = framesOf(file).flatMap((colour, frame, all) =>
    frame && distance(colour, all[frame - 1]) > 20 ? [frame / FPS] : [],
  );
  const kicks = kicksOf(file);
  expect(cuts.length).toBeGreaterThanOrEqual(6);
  for (const cut of cuts) {
    const periods = (cut - kicks[1]!) / 0.5;
    expect(Math.abs(periods - Math.round(periods)) * 0.5).toBeLessThanOrEqual(
      0.02,
    );
  }
});

test("check 5: a portrait clip is whole in 16:9, between blurred sides", async ({
  page,
}) => {
  const edges = [
    "drawbox=y=0:h=24:color=red:t=fill",
    "drawbox=y=296:h=24:color=blue:t=fill",
  ];
  const stripes = "drawgrid=w=16:h=400:t=8:color=white";
  const clip = clipOf("color=0x30a050", [stripes, ...edges], {
    name: "portrait.mp4",
    size: "180x320",
  });
  await page.setViewportSize({ width: 1024, height: 768 });
  await openApp(page, { tier: "standard" });
  await makeMix(page, {
    media: [clip],
    song: clickSong({ seconds: 3 }),
    options: ["Landscape 16:9", "Whole frame", "720p"],
  });
  await seekTo(page, 5);
  const preview = test.info().outputPath("preview.png");
  await page.getByTestId("picture").screenshot({ path: preview });
  const file = await exportMix(page);
  expect(inspect(file).video).toMatchObject({ width: 1280, height: 720 });

  for (const picture of [
    framesOf(preview, 160, 90)[0]!,
    framesOf(file, 160, 90)[5]!,
  ]) {
    const at = (x, y) => picture.subarray(3 * (y * 160 + x));
    const reds = (from) =>
      Array.from({ length: 30 }, (_, i) => at(from + i, 45)[0]!);
    const contrast = (from) =>
      Math.max(...reds(from)) - Math.min(...reds(from));
    expect(distance(at(80, 2), [255, 0, 0])).toBeLessThan(30);
    expect(distance(at(80, 87), [0, 0, 255])).toBeLessThan(30);
    expect(contrast(65)).toBeGreaterThan(150);
    for (const side of [4, 126]) {
      expect(contrast(side)).toBeLessThan(contrast(65) / 2);
      expect(at(side, 45)[1]).toBeGreaterThan(60);
    }
  }
});

test("check 10: the whole flow works with no network", async ({
  page,
  appUrl,
}) => {
  const failed: string[] = [];
  page.on("requestfailed", (request) => {
    if (!request.url().startsWith("blob:")) failed.push(request.url());
  });
  // The app's origin stands for the installed app. Nothing else can be reached.
  await page.context().route(
    (url) => !url.href.startsWith(appUrl),
    (route) => route.abort("internetdisconnected"),
  );
  await openApp(page);
  await makeMix(page, {
    media: [colourClip("d03030"), colourPhoto("3050d0")],
    song: clickSong({ seconds: 3 }),
    options: ["720p"],
  });
  const { video, audio } = inspect(await exportMix(page));

  expect([video.codec_name, audio.codec_name]).toEqual(["h264", "aac"]);
  await button(page, "Done").click();
  await expect(button(page, "New mix")).toBeVisible();
  expect(failed).toEqual([]);
});
