import { glanceAt, type Plane } from "../glance";
import type { TimedGlance } from "../reading";

const [WIDTH, HEIGHT] = [320, 180];

/** A level for each place; both are in widths of the picture. */
export type Paint = (x: number, y: number) => number;

function planeOf(paint: Paint, width = WIDTH, height = HEIGHT): Plane {
  const bytes = new Uint8ClampedArray(width * height);
  for (let at = 0; at < bytes.length; at++)
    bytes[at] = paint((at % width) / width, Math.floor(at / width) / width);
  return { bytes, width, height, offset: 0, stride: width, step: 1 };
}

const GREY = planeOf(() => 128, 8, 8);

export const glanceOf = (paint: Paint, t = 0): TimedGlance => ({
  t,
  ...glanceAt(planeOf(paint), [GREY, GREY]),
});

const noise = (x: number, y: number) =>
  Math.abs(Math.sin(x * 12.9898 + y * 78.233) * 43758.5453) % 1;

/** Rolling shades without an edge: how any scenery looks out of focus. */
export const haze: Paint = (x, y) =>
  120 + 25 * Math.sin(11 * x + 5 * y) + 20 * Math.sin(23 * y - 17 * x);

export const scenery: Paint = (x, y) =>
  haze(x, y) + 50 * (noise(Math.floor(x * 25), Math.floor(y * 25)) - 0.5);

export const SUBJECT_RADIUS = 0.06;

/** A chequered square before that background. */
export const withSubject =
  (background: Paint, atX: number, atY = 0.28): Paint =>
  (x, y) => {
    const [dx, dy] = [x - atX, y - atY];
    if (Math.max(Math.abs(dx), Math.abs(dy)) > SUBJECT_RADIUS)
      return background(x, y);
    return dx * dy > 0 ? 235 : 30;
  };
