import type { LabelStyle } from "../schema/label";

const LIGHT = "#ffffff";
const DARK = "#000000";

/** These go into the video, so they do not follow the app's theme. */
export const SWATCHES = [
  { name: "White", colour: LIGHT },
  { name: "Black", colour: DARK },
  { name: "Yellow", colour: "#ffd60a" },
  { name: "Pink", colour: "#ff6fb5" },
  { name: "Sky", colour: "#4cc9f0" },
  { name: "Red", colour: "#e0223c" },
  { name: "Orange", colour: "#ff8a1f" },
  { name: "Green", colour: "#3ddc84" },
  { name: "Blue", colour: "#2563eb" },
  { name: "Violet", colour: "#7c3aed" },
  { name: "Cream", colour: "#ffe8c2" },
];

/** WCAG's relative luminance of "#rrggbb". */
function luminance(colour: string): number {
  const channel = (at: number): number => {
    const value = parseInt(colour.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

/** WCAG's ratio, from 1 to 21. */
export function contrast(one: string, other: string): number {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Black or white, whichever stands out more. */
const inkOn = (colour: string): string =>
  contrast(colour, DARK) >= contrast(colour, LIGHT) ? DARK : LIGHT;

interface Inks {
  letters: string;
  /** Of the shadow, the outline or the backing. */
  around: string;
}

export function inksOf(style: Pick<LabelStyle, "colour" | "finish">): Inks {
  const { colour, finish } = style;
  if (finish === "backing") return { letters: inkOn(colour), around: colour };
  if (finish === "outline") return { letters: colour, around: inkOn(colour) };
  return { letters: colour, around: contrast(colour, DARK) < 2 ? LIGHT : DARK };
}
