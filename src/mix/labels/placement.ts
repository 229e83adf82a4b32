import type { Size } from "../geometry";
import { clamp } from "../math";
import type { Label } from "../schema/label";

export interface Point {
  x: number;
  y: number;
}

export type Placement = Pick<Label, "x" | "y" | "scale" | "rotation">;

/** A turned rectangle around the point, in the units of some picture. */
export interface Box extends Point, Size {
  /** Degrees, clockwise. */
  rotation: number;
}

const SCALE = { least: 0.3, most: 6 };

/** A label's centre stays this far inside, so some of it is always in view. */
const EDGE = 0.04;

/** Fractions of the frame that story apps and players cover with controls. */
export const COVERED = {
  "9:16": { top: 0.13, bottom: 0.18, side: 0.05 },
  "16:9": { top: 0.07, bottom: 0.12, side: 0.05 },
};

/** From -180 up to, but not including, 180. */
export const wrapDegrees = (degrees: number): number =>
  degrees - 360 * Math.floor((degrees + 180) / 360);

export const keepInFrame = (placement: Placement): Placement => ({
  x: clamp(placement.x, EDGE, 1 - EDGE),
  y: clamp(placement.y, EDGE, 1 - EDGE),
  scale: clamp(placement.scale, SCALE.least, SCALE.most),
  rotation: wrapDegrees(placement.rotation),
});

/** `bounds` is the size at scale 1, in shorter sides of the picture. */
export function boxOf(placement: Placement, bounds: Size, picture: Size): Box {
  const zoom = placement.scale * Math.min(picture.width, picture.height);
  return {
    x: placement.x * picture.width,
    y: placement.y * picture.height,
    width: bounds.width * zoom,
    height: bounds.height * zoom,
    rotation: placement.rotation,
  };
}

/** Turns a point clockwise about the origin. */
export function turned({ x, y }: Point, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** The upright rectangle that just holds a turned one. */
function hull({ width, height, rotation }: Box): Size {
  const one = turned({ x: width, y: height }, rotation);
  const other = turned({ x: width, y: -height }, rotation);
  return {
    width: Math.max(Math.abs(one.x), Math.abs(other.x)),
    height: Math.max(Math.abs(one.y), Math.abs(other.y)),
  };
}

/** Above 0 if the boxes overlap or nearly touch; steeply more as their centres meet. */
export function crowding(one: Box, other: Box): number {
  const [a, b] = [hull(one), hull(other)];
  const gap = 0.3 * Math.min(a.height, b.height);
  const across =
    1 - (2 * Math.abs(one.x - other.x)) / (a.width + b.width + gap);
  const down =
    1 - (2 * Math.abs(one.y - other.y)) / (a.height + b.height + gap);
  const depth = Math.min(across, down);
  return depth > 0 ? 0.01 + depth ** 4 + (depth > 0.999 ? 100 : 0) : 0;
}

/** Evenly spaced values on both sides of the middle, inside the limits. */
const stops = (least: number, most: number, step: number): number[] =>
  Array.from({ length: 2 * Math.floor(0.5 / step) + 1 }, (_, i) =>
    i % 2 ? 0.5 + (step * (i + 1)) / 2 : 0.5 - (step * i) / 2,
  ).filter((stop) => stop === 0.5 || (stop >= least && stop <= most));

/**
 * The spot nearest to `box` where it is clear of the others, or else the least
 * crowded one. It keeps to the centre line while there is room on it.
 */
export function freeSpot(box: Box, others: Box[], picture: Size): Point {
  const covered = COVERED[picture.width < picture.height ? "9:16" : "16:9"];
  const size = hull(box);
  const side = covered.side + size.width / picture.width / 2;
  const half = size.height / picture.height / 2;
  const now = { x: box.x / picture.width, y: box.y / picture.height };
  const rows = stops(covered.top + half, 1 - covered.bottom - half, 1 / 64);
  const spots = stops(side, 1 - side, 1 / 16).flatMap((x) =>
    rows.map((y) => ({ x, y })),
  );
  const cost = ({ x, y }: Point): number => {
    const there = { ...box, x: x * picture.width, y: y * picture.height };
    const crowd = others.reduce((sum, one) => sum + crowding(there, one), 0);
    return 1000 * crowd + 4 * Math.abs(x - now.x) + Math.abs(y - now.y);
  };
  const costs = [now, ...spots].map(cost);
  return spots[costs.indexOf(Math.min(...costs)) - 1] ?? now;
}
