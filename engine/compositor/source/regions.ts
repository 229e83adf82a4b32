import type { Rect } from "@/mix/frame/description";
import type { Size } from "@/mix/geometry";
import { clamp } from "@/mix/math";
import type { Picture } from "../types";

export const WHOLE: Rect = { x: 0, y: 0, width: 1, height: 1 };

/** From a place in `rect`, from 0 to 1, to that place in what holds it. */
export const outOf = ({ x, y, width, height }: Rect): DOMMatrix =>
  new DOMMatrix([width, 0, 0, height, x, y]);

export const into = (rect: Rect): DOMMatrix => outOf(rect).inverse();

/** As a shader's `mat3x2`. */
export const columnsOf = ({ a, b, c, d, e, f }: DOMMatrix): number[] => [
  ...[a, b],
  ...[c, d],
  ...[e, f],
];

/** From a place in the upright picture to that place as it is stored. */
export const unturned = ({ rotation, isMirrored }: Picture): DOMMatrix =>
  new DOMMatrix()
    .translate(0.5, 0.5)
    .rotate(-rotation)
    .scale(isMirrored ? -1 : 1, 1)
    .translate(-0.5, -0.5);

/** What the unit square becomes under a map that turns it by right angles. */
export function boundsOf({ a, b, c, d, e, f }: DOMMatrix): Rect {
  return {
    x: e + Math.min(0, a + c),
    y: f + Math.min(0, b + d),
    width: Math.abs(a + c),
    height: Math.abs(b + d),
  };
}

/** Larger about its centre, as far as the whole allows. */
export function grown(rect: Rect, scale: number): Rect {
  const width = Math.min(1, rect.width * scale);
  const height = Math.min(1, rect.height * scale);
  return {
    x: clamp(rect.x - (width - rect.width) / 2, 0, 1 - width),
    y: clamp(rect.y - (height - rect.height) / 2, 0, 1 - height),
    width,
    height,
  };
}

export function contains(outer: Rect, inner: Rect): boolean {
  const slack = 1e-6;
  return (
    inner.x > outer.x - slack &&
    inner.y > outer.y - slack &&
    inner.x + inner.width < outer.x + outer.width + slack &&
    inner.y + inner.height < outer.y + outer.height + slack
  );
}

/** Starts on an even pixel, and keeps its length while the region moves. */
function evenSpan(start: number, length: number, all: number): number[] {
  const span = Math.min(all, 2 * Math.ceil((length * all) / 2) + 6);
  const first = clamp(start * all - 2, 0, all - span + 1);
  const even = 2 * Math.floor(first / 2);
  return [even, Math.min(span, all - even)];
}

/** The pixels that hold a region, with a border for smooth sampling. */
export function windowOf(region: Rect, size: Size): Rect {
  const [x = 0, width = 0] = evenSpan(region.x, region.width, size.width);
  const [y = 0, height = 0] = evenSpan(region.y, region.height, size.height);
  return { x, y, width, height };
}

export const fractionsOf = (window: Rect, size: Size): Rect => ({
  x: window.x / size.width,
  y: window.y / size.height,
  width: window.width / size.width,
  height: window.height / size.height,
});
