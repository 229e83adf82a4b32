import { FONT_IDS } from "@/mix/labels/fonts";
import { offeredEmoji } from "@/mix/labels/emoji";
import { labelSchema, type Label } from "@/mix/schema/label";
import { colourPhoto } from "../../tools/fixtures/clips";
import { GROUND, inkOf, mismatch, picturesOf, pixelsOf } from "../support/ink";
import { expect, test, type Engine } from "./support/engine";

const FACE = "😀";
const JAPANESE =
  "今日はとても天気が良いので、友達と一緒に海まで歩いて、写真をたくさん撮りました。";
const ARABIC = "مرحبا";

const labelsOf = (fields: Partial<Label>[]) =>
  fields.map((own, index) =>
    labelSchema.parse({ id: `${index}`, projectId: "mix", ...own }),
  );

const greyMix = (engine: Engine, labels: Partial<Label>[], settings = {}) =>
  engine.plan([colourPhoto(GROUND)], {
    exportLengthSec: 0.1,
    labels: labelsOf(labels),
    ...settings,
  });

const previewOf = async (
  engine: Engine,
  labels: Partial<Label>[],
  settings = {},
) =>
  picturesOf(
    await engine.still(await greyMix(engine, labels, settings), 0),
  )[0]!;

const sizesOf = (engine: Engine, texts: string[]) =>
  engine.api.setLabels(labelsOf(texts.map((text) => ({ text }))), null);

/** Keeps every canvas on which text has been drawn. */
function noteBitmaps() {
  const bitmaps = new Set();
  const { fillText } = OffscreenCanvasRenderingContext2D.prototype;
  OffscreenCanvasRenderingContext2D.prototype.fillText = function (...args) {
    bitmaps.add(this.canvas);
    fillText.apply(this, args);
  };
  Object.assign(window, { bitmaps });
}

test("every emoji that the picker offers is one whole picture", async ({
  engine,
}) => {
  const { default: records } = await import("emojibase-data/en/data.json", {
    with: { type: "json" },
  });
  const offered = new Set(
    [0, 3].flatMap((tone) =>
      offeredEmoji(records, 17, tone).map(({ emoji }) => emoji),
    ),
  );
  const texts = [FACE, "👨‍👩‍👧‍👦", "👍🏽", "🇧🇷", "1️⃣", "❤️", ...offered];
  const sizes = await sizesOf(engine, texts);
  // An empty box, a letter's glyph and a broken sequence all have other widths.
  expect(
    texts.filter((_, i) => Math.abs(sizes[i]!.width - sizes[0]!.width) > 0.002),
  ).toEqual([]);
});

test("text wraps and sits alike in the preview and at every resolution", async ({
  engine,
}) => {
  const labels: Partial<Label>[] = [
    { text: "Hi 👨‍👩‍👧‍👦 👍🏽 🇧🇷 1️⃣ ❤️", y: 0.12, finish: "outline" },
    {
      text: "Nearly the full width it is, and then more",
      y: 0.3,
      finish: "backing",
    },
    { text: JAPANESE, y: 0.58 },
    { text: `${ARABIC} 2027 Paris!`, y: 0.85, fontId: "script" },
  ];
  const preview = await previewOf(engine, labels);
  expect(inkOf(preview).width).toBeGreaterThan(0.8);
  expect(inkOf(preview).width).toBeLessThan(0.92);
  expect(inkOf(preview).coloured).toBeGreaterThan(0.005);
  for (const resolution of [720, 1080, 2160]) {
    const file = await engine.export(
      await greyMix(engine, labels, { resolution }),
    );
    expect(
      mismatch(preview, picturesOf(file)[0]!),
      `${resolution}`,
    ).toBeLessThan(0.025);
  }
  const rewrapped = labels.map((label) => ({
    ...label,
    text: label.text!.replace("full ", "full\n").replace("、", "、\n"),
  }));
  expect(mismatch(preview, await previewOf(engine, rewrapped))).toBeGreaterThan(
    0.05,
  );
});

test("a turned emoji in 4K is whole and sharp, near the edge or very large", async ({
  engine,
}) => {
  const party = { text: "🎉", isEmoji: true, rotation: 30 };
  const area =
    inkOf(await previewOf(engine, [{ ...party, rotation: 0, scale: 3 }])).area /
    9;
  const labels = [
    { ...party, x: 0.8, y: 0.15 },
    { ...party, y: 0.62, scale: 3.4 },
  ];
  const file = await engine.export(
    await greyMix(engine, labels, { resolution: 2160 }),
  );
  expect(inkOf(picturesOf(file)[0]!).area / area).toBeCloseTo(1 + 3.4 ** 2, 0);

  // Enlarged from a smaller bitmap, no edge could be this steep.
  const { rgb, width } = picturesOf(file, 2160, 3840)[0]!;
  let steepest = 0;
  for (let at = 3 * width * 2000 + 1; at < 3 * width * 2800; at += 3)
    steepest = Math.max(steepest, Math.abs(rgb[at]! - rgb[at + 3]!));
  expect(steepest).toBeGreaterThan(110);
});

test("Arabic joins up and runs from right to left", async ({ engine }) => {
  const joinedForms = "\ufee3\ufeae\ufea3\ufe92\ufe8e";
  const [typed, inOrderSeen, backwards] = [
    await previewOf(engine, [{ text: `${ARABIC} 2027 Paris!` }]),
    await previewOf(engine, [{ text: `!Paris 2027 ${joinedForms}` }]),
    await previewOf(engine, [{ text: `Paris! 2027 ${joinedForms}` }]),
  ];
  expect(mismatch(typed, inOrderSeen)).toBeLessThan(0.01);
  expect(mismatch(typed, backwards)).toBeGreaterThan(0.03);
});

test("any text stays text, and fits the frame", async ({ engine }) => {
  const texts = [
    "</script><b>\"'`\\${x}\u2028",
    "W".repeat(200),
    "a\n".repeat(100),
    "🎉".repeat(200),
    JAPANESE.repeat(5),
  ];
  const sizes = await sizesOf(engine, texts);
  expect(sizes).toHaveLength(texts.length);
  for (const { width, height } of sizes) {
    expect(Math.min(width, height)).toBeGreaterThan(0);
    expect(Math.max(width, height)).toBeLessThan(0.91);
  }
});

test("a filter leaves labels in colour", async ({ engine }) => {
  const label = {
    text: "Yellow",
    colour: "#ffd60a",
    finish: "backing",
  } as const;
  const filtered = await previewOf(engine, [label], { globalFilterId: "noir" });
  expect(inkOf(filtered).coloured).toBeCloseTo(
    inkOf(await previewOf(engine, [label])).coloured,
    2.5,
  );
});

test("a host may withhold the emoji font, as phones do", async ({ engine }) => {
  engine.client.grant("font:emoji", engine.newPath("woff2"));
  expect(
    inkOf(await previewOf(engine, [{ text: "Go 🎉" }])).area,
  ).toBeGreaterThan(0);
});

test("no font, outline or shadow reaches the edge of its bitmap", async ({
  engineWith,
  page,
}) => {
  const engine = await engineWith(noteBitmaps);
  const labels: Partial<Label>[] = FONT_IDS.flatMap((fontId) =>
    (["shadow", "outline", "backing"] as const).map((finish) => ({
      text: "jẤ\u0301\u0301\u0301 ฟ้ะ 🎉\ng\u0323\u0323\u0323f",
      fontId,
      finish,
    })),
  );
  labels.push({ text: "🎉", isEmoji: true, scale: 3 });
  await previewOf(engine, labels);
  const edgeInk = await page.evaluate<number[]>(`[...bitmaps].map((bitmap) => {
    const { width, height } = bitmap;
    const { data } = bitmap.getContext("2d").getImageData(0, 0, width, height);
    const isEdge = (p) => p < width || p >= width * (height - 1) || (p + 1) % width < 2;
    return data.reduce((most, alpha, at) => (at % 4 === 3 && isEdge(at >> 2) ? Math.max(most, alpha) : most), 0);
  })`);
  expect(edgeInk).toEqual(labels.map(() => 0));
});

test("a held label shows at rest, and is drawn once however it is moved", async ({
  engineWith,
  page,
}) => {
  const engine = await engineWith(noteBitmaps);
  const mix = await greyMix(engine, [{ text: "Held", entrance: "fade" }]);
  expect(inkOf(picturesOf(await engine.still(mix, 0))[0]!).area).toBe(0);
  for (const x of [0.3, 0.5, 0.7]) {
    await engine.api.setLabels(
      [{ ...mix.labels[0]!, x, rotation: 100 * x }],
      "0",
    );
    expect(inkOf(pixelsOf(await engine.api.still())).x).toBeCloseTo(x, 1.5);
  }
  expect(await page.evaluate("bitmaps.size")).toBe(1);
});
