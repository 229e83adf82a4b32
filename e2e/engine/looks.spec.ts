import { expect, test, type Page } from "@playwright/test";
import { describeFrame } from "@/mix/frame/describeFrame";
import type { FrameDescription } from "@/mix/frame/description";
import type { Size } from "@/mix/geometry";
import { clipOf } from "../../tools/fixtures/clips";
import { rendered } from "../../tools/fixtures/ffmpeg";
import { KINDS, looksOf, type CatalogLook } from "../../tools/looks/allLooks";
import { openEasel, type Easel } from "../../tools/looks/easel";
import {
  stagedScene,
  type Staging,
  type Subject,
} from "../../tools/looks/scenes";

const PREVIEW = { width: 144, height: 256 };
const EXPORT = { width: 432, height: 768 };
const COMPARED = { width: 36, height: 64 };
/** A frame just after a beat, and the beat between the two shots. */
const [IN_FIRST_SHOT, ON_THE_CUT] = [31, 60];

const TRANSITIONS = looksOf("transitions").filter(({ id }) => id !== "cut");

/** Patterns without black or symmetry, so that an edge or a shift shows. */
const pattern = (red: string, green: string, blue: string) =>
  `format=gbrp,geq=r='170+80*sin(${red})':g='160+70*sin(${green})':b='160+80*sin(${blue})'`;

let page: Page;
let easel: Easel;
let subjects: Subject[];

test.beforeAll(async ({ browser }) => {
  page = await browser.newPage();
  easel = await openEasel(page);
  const clip = clipOf("color=black", [pattern("X/5", "Y/9+X/14", "X*Y/900")], {
    fps: 2,
    seconds: 2,
  });
  const photo = rendered("pattern.png", [
    ...["-f", "lavfi", "-i", "color=s=300x400"],
    ...["-vf", pattern("Y/23", "hypot(X,Y)/13", "X/31"), "-frames:v", 1],
  ]);
  subjects = [await easel.hold(clip), await easel.hold(photo)];
});

test.afterAll(() => page.close());

const frameOf = (staging: Staging, frame: number) =>
  describeFrame(stagedScene(subjects, staging), frame);

function partWay({ id, staging }: CatalogLook, progress: number, more = {}) {
  const frame = frameOf({ ...staging, ...more }, ON_THE_CUT);
  expect(frame.transition?.id).toBe(id);
  return { ...frame, transition: { id, progress } };
}

const typical = (look: CatalogLook, more: Staging = {}) =>
  look.kind === "transitions" && look.id !== "cut"
    ? partWay(look, 0.4, more)
    : frameOf({ ...look.staging, ...more }, IN_FIRST_SHOT);

const previewed = (description: FrameDescription, shown: Size = COMPARED) =>
  easel.draw({ description, purpose: "screen", size: PREVIEW, shown });

const exported = (description: FrameDescription) =>
  easel.draw({ description, purpose: "file", size: EXPORT, shown: COMPARED });

/** The root mean square, in levels from 0 to 255. */
const difference = (a: Uint8Array, b: Uint8Array) =>
  Math.sqrt(
    a.reduce((sum, level, i) => sum + (level - b[i]!) ** 2, 0) /
      (0.75 * a.length),
  );

function darkestPixel(rgba: Uint8Array) {
  let darkest = 255;
  for (let i = 0; i < rgba.length; i += 4)
    darkest = Math.min(darkest, Math.max(...rgba.subarray(i, i + 3)));
  return darkest;
}

test("each transition starts as the outgoing picture and ends as the incoming", async () => {
  for (const look of TRANSITIONS)
    for (const end of [0, 1]) {
      const frame = partWay(look, end);
      const alone = { ...frame, transition: null, shots: [frame.shots[end]!] };
      const error = difference(await previewed(frame), await previewed(alone));
      expect.soft(error, `${look.id} at ${end}`).toBeLessThan(1);
    }
});

for (const framing of ["fill", "whole"] as const)
  test(`no transition or effect shows black in ${framing} framing`, async () => {
    const frames = [
      ...TRANSITIONS.flatMap((look) =>
        [0.15, 0.5, 0.8].map((at) => partWay(look, at, { framing })),
      ),
      ...looksOf("effects").flatMap(({ staging }) =>
        [30, 31, 45].map((frame) => frameOf({ ...staging, framing }, frame)),
      ),
    ];
    for (const frame of frames) {
      const name = JSON.stringify(frame.transition ?? frame.effect);
      const darkest = darkestPixel(await previewed(frame, PREVIEW));
      expect.soft(darkest, name).toBeGreaterThan(30);
    }
  });

for (const kind of KINDS) {
  test(`no two ${kind} look alike, and each changes the picture`, async () => {
    const plain = await previewed(frameOf({}, IN_FIRST_SHOT), PREVIEW);
    const seen = new Map([["no look", plain]]);
    for (const look of looksOf(kind)) {
      if (["cut", "original"].includes(look.id)) continue;
      const picture = await previewed(typical(look), PREVIEW);
      for (const [other, earlier] of seen)
        expect
          .soft(difference(picture, earlier), `${look.id} and ${other}`)
          .toBeGreaterThan(5);
      seen.set(look.id, picture);
    }
  });

  test(`${kind} are the same in the preview and in a larger export`, async () => {
    for (const look of looksOf(kind)) {
      const frame = typical(look);
      const error = difference(await previewed(frame), await exported(frame));
      expect.soft(error, look.id).toBeLessThan(5);
    }
  });
}

test("an effect applies to a transition as a whole, over a blurred copy too", async () => {
  const [wipe] = TRANSITIONS.filter(({ id }) => id === "wipe");
  const bare = partWay(wipe!, 0.5, { framing: "whole" });
  const flashed = { ...bare, effect: { id: "flash", strength: 0 } };
  const lit = (await previewed(bare)).map(
    (level) => level + 0.72 * (255 - level),
  );
  expect(difference(await previewed(flashed), lit)).toBeLessThan(3);
  expect(difference(await exported(flashed), lit)).toBeLessThan(3);
});

test("pixelate grows coarser with its strength", async () => {
  const colours = async (effectStrength: number) => {
    const frame = frameOf({ globalEffectId: "pixelate", effectStrength }, 0);
    const { buffer } = Uint8Array.from(await previewed(frame, PREVIEW));
    return new Set(new Uint32Array(buffer)).size;
  };
  expect(await colours(0)).toBeGreaterThan(2 * (await colours(0.5)));
  expect(await colours(0.5)).toBeGreaterThan(2 * (await colours(1)));
});

test("overlays move, and depend on nothing but the frame", async () => {
  for (const { id, staging } of looksOf("overlayPacks")) {
    const first = await previewed(frameOf(staging, 20));
    const later = await previewed(frameOf(staging, 50));
    expect.soft(difference(first, later), id).toBeGreaterThan(3);
    expect.soft(await previewed(frameOf(staging, 20)), id).toEqual(first);
  }
});

test("the outro ends on the white mark and name, in preview and export", async () => {
  const last = frameOf({ hasOutro: true }, 179);
  const picture = await previewed(last, PREVIEW);
  const white = picture.filter((level, i) => i % 4 === 1 && level > 230);
  expect(white.length / (picture.length / 4)).toBeGreaterThan(0.025);
  expect(white.length / (picture.length / 4)).toBeLessThan(0.08);
  expect(difference(await previewed(last), await exported(last))).toBeLessThan(
    5,
  );
});
