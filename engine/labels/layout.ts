import type { Size } from "@/mix/geometry";
import { FONTS } from "@/mix/labels/fonts";
import type { Label } from "@/mix/schema/label";
import { canvasFont } from "./faces";
import { directionOf, wrap } from "./wrap";

/**
 * Text is always measured and set at this size in pixels, then scaled, so no
 * resolution can wrap it differently.
 */
export const EM = 100;

/** These are in shorter sides of the frame, at scale 1. */
const TEXT_SIZE = 0.078;
const EMOJI_SIZE = 0.19;
const MAX_BLOCK = 0.84;

/** Between the letters and the edge of the label's box. */
export const PADDING = { x: 0.36 * EM, y: 0.14 * EM };
const EMOJI_LEADING = 1.2;

export type Pen = OffscreenCanvasRenderingContext2D;

interface Line {
  text: string;
  direction: CanvasDirection;
  left: number;
  width: number;
  /** Half-way up a capital letter. */
  middle: number;
  baseline: number;
}

/** Lengths are in pixels of `EM`-sized text, from the label's centre. */
export interface Layout {
  lines: Line[];
  lineHeight: number;
  width: number;
  height: number;
  /** What the letters cover, with any swash or stacked accent. */
  ink: Size;
  /** One of these pixels in shorter sides of the frame, at scale 1. */
  unit: number;
}

let ruler: Pen | undefined;

export function setType(pen: Pen, label: Label): void {
  pen.font = canvasFont(label, EM);
  pen.textRendering = "geometricPrecision";
  pen.textAlign = "left";
}

/** A text face may have a plain glyph for one of these, such as ⬜. */
const SYMBOL_EMOJI =
  /(?=[\u2300-\u2bff])\p{Emoji_Presentation}(?![\ufe0e\ufe0f]|\p{Emoji_Modifier})/gu;

const paragraphsOf = (text: string): string[] =>
  text
    .trim()
    .replace(SYMBOL_EMOJI, "$&\ufe0f")
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map((paragraph) => paragraph.replace(/\p{Cc}/gu, " "));

function breakLines(
  pen: Pen,
  text: string,
  room: number,
): Pick<Line, "text" | "direction" | "width">[] {
  const widthOf = (line: string): number => pen.measureText(line).width;
  return paragraphsOf(text).flatMap((paragraph) =>
    wrap(paragraph, (line) => widthOf(line) <= room).map((line) => ({
      text: line,
      direction: directionOf(paragraph),
      width: widthOf(line),
    })),
  );
}

/** The smallest box about the centre that holds all the ink. */
function inkOf(pen: Pen, lines: Line[]): Size {
  let [across, down] = [0, 0];
  for (const { text, left, width, baseline } of lines) {
    const ink = pen.measureText(text);
    const right = Math.max(width, ink.actualBoundingBoxRight);
    across = Math.max(
      across,
      Math.max(0, ink.actualBoundingBoxLeft) - left,
      left + right,
    );
    down = Math.max(
      down,
      ink.actualBoundingBoxAscent - baseline,
      ink.actualBoundingBoxDescent + baseline,
    );
  }
  return { width: 2 * across, height: 2 * down };
}

/** The label's faces must have been loaded. Long text is set smaller to fit. */
export function layOut(label: Label): Layout {
  const pen = (ruler ??= new OffscreenCanvas(1, 1).getContext("2d")!);
  setType(pen, label);
  const font = FONTS[label.fontId];
  const lineHeight = EM * (label.isEmoji ? EMOJI_LEADING : font.leading);
  let unit = (label.isEmoji ? EMOJI_SIZE : TEXT_SIZE * font.size) / EM;
  let rows = breakLines(pen, label.text, MAX_BLOCK / unit);
  while (rows.length * lineHeight * unit > MAX_BLOCK) {
    unit *= 0.9;
    rows = breakLines(pen, label.text, MAX_BLOCK / unit);
  }

  const widest = Math.max(...rows.map((row) => row.width));
  const lean = { left: 0, center: 0.5, right: 1 }[label.align];
  const capHeight = label.isEmoji
    ? 0.7 * EM
    : pen.measureText("H").actualBoundingBoxAscent;
  const lines = rows.map((row, index) => {
    const middle = (index + 0.5 - rows.length / 2) * lineHeight;
    const left = (widest - row.width) * lean - widest / 2;
    return { ...row, left, middle, baseline: middle + capHeight / 2 };
  });
  const padding = label.isEmoji ? { x: 0, y: 0 } : PADDING;
  return {
    lines,
    lineHeight,
    width: widest + 2 * padding.x,
    height: rows.length * lineHeight + 2 * padding.y,
    ink: inkOf(pen, lines),
    unit,
  };
}
