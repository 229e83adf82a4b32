import { writeFileSync } from "node:fs";
import { test } from "@playwright/test";
import { framesOf } from "../../tools/fixtures/reopen";

/** The flat ground on which labels are measured. */
export const GROUND = "505050";
const GREY = 0x50;

/** Packed RGB. */
export interface Pixels {
  rgb: Buffer;
  width: number;
  height: number;
}

export const picturesOf = (file: string, width = 180, height = 320): Pixels[] =>
  framesOf(file, width, height).map((rgb) => ({ rgb, width, height }));

/** From a screenshot, or from a PNG data URL. */
export function pixelsOf(png: Buffer | string, width = 180, height = 320) {
  const path = test.info().outputPath("picture.png");
  writeFileSync(
    path,
    typeof png === "string" ? Buffer.from(png.split(",")[1]!, "base64") : png,
  );
  return picturesOf(path, width, height)[0]!;
}

/**
 * What stands out from the ground, in fractions of the picture. The corners
 * are left out, since the preview rounds them.
 */
export function inkOf({ rgb, width, height }: Pixels) {
  const ink = { left: 1, top: 1, right: 0, bottom: 0, area: 0, coloured: 0 };
  for (let p = 0; p < width * height; p++) {
    const [x, y] = [(p % width) / width, Math.floor(p / width) / height];
    if (Math.abs(x - 0.5) > 0.42 && Math.abs(y - 0.5) > 0.45) continue;
    const levels = [...rgb.subarray(3 * p, 3 * p + 3)];
    if (levels.every((level) => Math.abs(level - GREY) < 50)) continue;
    const share = 1 / (width * height);
    ink.area += share;
    if (Math.max(...levels) - Math.min(...levels) > 50) ink.coloured += share;
    [ink.left, ink.right] = [Math.min(ink.left, x), Math.max(ink.right, x)];
    [ink.top, ink.bottom] = [Math.min(ink.top, y), Math.max(ink.bottom, y)];
  }
  const [x, y] = [(ink.left + ink.right) / 2, (ink.top + ink.bottom) / 2];
  return {
    ...ink,
    x,
    y,
    width: ink.right - ink.left,
    height: ink.bottom - ink.top,
  };
}

/** The share of the two pictures' ink that is clearly not the same in both. */
export function mismatch(one: Pixels, other: Pixels) {
  let differing = 0;
  for (let at = 0; at < one.rgb.length; at += 3)
    if (
      [0, 1, 2].some(
        (c) => Math.abs(one.rgb[at + c]! - other.rgb[at + c]!) > 90,
      )
    )
      differing++;
  const inked = (inkOf(one).area + inkOf(other).area) * one.width * one.height;
  return differing / Math.max(1, inked);
}
