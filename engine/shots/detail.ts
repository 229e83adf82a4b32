import type { Glance } from "./glance";
import { emptyGrid, halve, slopes, type Grid } from "./grid";

/** Colour channels span far fewer levels than light does. */
export const TINT_WEIGHT = 2;
/** Steeper edges count no more, so one hard line cannot outweigh a face. */
const FULL_DETAIL_LEVELS = 12;

/**
 * From 0 to 1, at the size of the tints: detail that stands out from the
 * scenery. Scenery is whatever can be reached from the border without crossing
 * much of an edge, so busy foliage counts less than the person before it.
 */
export function standoutDetail({ light, tints }: Glance): Grid {
  const apart = [halve(light), ...tints].map(barrierFromBorder);
  const edges = halve(slopes(light));
  const detail = emptyGrid(edges);
  let most = FULL_DETAIL_LEVELS;
  for (let at = 0; at < detail.values.length; at++) {
    const standout =
      apart[0]![at]! + TINT_WEIGHT * (apart[1]![at]! + apart[2]![at]!);
    const texture = Math.min(1, edges.values[at]! / FULL_DETAIL_LEVELS);
    detail.values[at] = standout * (0.5 + 0.5 * texture);
    most = Math.max(most, detail.values[at]!);
  }
  detail.values.forEach(
    (value, at) => (detail.values[at] = (value / most) ** 2),
  );
  return detail;
}

/** For each cell, the narrowest range of levels on any path to the border. */
function barrierFromBorder({ width, height, values }: Grid): Float32Array {
  const barrier = new Float32Array(values.length);
  const [highs, lows] = [values.slice(), values.slice()];
  for (let y = 1; y < height - 1; y++)
    barrier.fill(Infinity, y * width + 1, (y + 1) * width - 1);
  const reach = (at: number, from: number): void => {
    const high = Math.max(highs[from]!, values[at]!);
    const low = Math.min(lows[from]!, values[at]!);
    if (high - low >= barrier[at]!) return;
    barrier[at] = high - low;
    highs[at] = high;
    lows[at] = low;
  };
  for (const way of [1, -1, 1])
    for (let i = width + 1; i < values.length - width - 1; i++) {
      const at = way > 0 ? i : values.length - 1 - i;
      reach(at, at - way);
      reach(at, at - way * width);
    }
  return barrier;
}
