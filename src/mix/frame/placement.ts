import { fitInside, type Size } from "../geometry";
import { clamp, lerp } from "../math";
import type { CropPoint } from "../schema/cut";
import type { Placement, Rect } from "./description";
import type { Motion } from "./photoMotion";

type Focus = Omit<CropPoint, "t">;

const CENTRE: Focus = { x: 0.5, y: 0.5, scale: 1 };
const PHOTO_ZOOM = 0.14;
const BACKDROP_ZOOM = 0.3;
const SMALLEST_INSET = 0.92;

/** A picture this close to the frame's shape leaves no room for a backdrop. */
const SAME_SHAPE = 0.995;

export function focusAt(path: CropPoint[], seconds: number): Focus {
  const before = path.findLast(({ t }) => t <= seconds) ?? path[0];
  const after = path.find(({ t }) => t > seconds) ?? before;
  if (!before || !after) return CENTRE;
  const amount =
    after === before ? 0 : (seconds - before.t) / (after.t - before.t);
  return {
    x: lerp(before.x, after.x, amount),
    y: lerp(before.y, after.y, amount),
    scale: lerp(before.scale, after.scale, amount),
  };
}

/** The largest box of aspect `inner`, in fractions of one of aspect `outer`. */
function largestBox(inner: number, outer: number): Size {
  return fitInside(inner / outer, { width: 1, height: 1 });
}

/** A box as near to that centre as it can be without leaving its room. */
function boxAt(x: number, y: number, { width, height }: Size): Rect {
  return {
    x: clamp(x - width / 2, 0, 1 - width),
    y: clamp(y - height / 2, 0, 1 - height),
    width,
    height,
  };
}

const scaled = ({ width, height }: Size, scale: number): Size => ({
  width: width * scale,
  height: height * scale,
});

function movingCrop(
  largest: Size,
  focus: Focus,
  motion: Motion | null,
  zoom: number,
): Rect {
  const scale =
    Math.max(1, focus.scale) * (1 + zoom * (motion?.closeness ?? 0));
  const size = scaled(largest, 1 / scale);
  const reach = Math.min(1 - size.width, size.width * zoom * 1.5) / 2;
  const edge = size.width / 2 + (motion?.drift ? reach : 0);
  const x = clamp(focus.x, edge, 1 - edge) + reach * (motion?.drift ?? 0);
  return boxAt(x, focus.y, size);
}

export function fillPlacement(
  pictureAspect: number,
  frameAspect: number,
  focus: Focus,
  motion: Motion | null,
): Placement {
  const largest = largestBox(frameAspect, pictureAspect);
  return {
    crop: movingCrop(largest, focus, motion, PHOTO_ZOOM),
    inset: null,
    lean: motion?.lean ?? 0,
  };
}

function movingInset(fitted: Size, motion: Motion | null): Rect {
  if (!motion) return boxAt(0.5, 0.5, fitted);
  const closeness = motion.closeness * (1 - Math.abs(motion.lean) * 8);
  const isPanning = motion.drift !== 0 && motion.lean === 0;
  const scale = lerp(SMALLEST_INSET, 1, isPanning ? 0 : closeness);
  const reach = (1 - scale) / 2;
  return boxAt(0.5 - reach * motion.drift, 0.5, scaled(fitted, scale));
}

export function wholePlacement(
  pictureAspect: number,
  frameAspect: number,
  motion: Motion | null,
): Placement {
  const inset = movingInset(largestBox(pictureAspect, frameAspect), motion);
  const largest = largestBox(frameAspect, pictureAspect);
  const fillsFrame = Math.min(inset.width, inset.height) > SAME_SHAPE;
  if (fillsFrame && !motion) {
    return { crop: boxAt(0.5, 0.5, largest), inset: null, lean: 0 };
  }
  const crop = movingCrop(largest, CENTRE, motion, BACKDROP_ZOOM);
  return { crop, inset, lean: 0 };
}
