import type { Size } from "@/mix/geometry";
import { emptyGrid, type Grid } from "./grid";

/** One 8-bit channel of a full picture, wherever it lies in `bytes`. */
export interface Plane extends Size {
  bytes: Uint8Array | Uint8ClampedArray;
  offset: number;
  /** Bytes from one row to the next, and from one pixel to the next. */
  stride: number;
  step: number;
}

/** All that is kept of a picture. Levels run from 0 to 255. */
export interface Glance {
  light: Grid;
  /** Two colour channels, at half the size of `light`. */
  tints: [Grid, Grid];
  /** From 0 (blurred or blank) to 1. */
  sharpness: number;
}

const GRID_SIDE = 96;
/** Each cell is the mean of this many pixels squared. */
const TAPS = 3;

/** Blur finer than one part in this many of the picture's length is not seen. */
export const SHARPNESS_SIDE = 480;
const SHARPNESS_LINES = 24;
/** Steps this small are the sensor's noise. */
const NOISE_LEVELS = 3;
/** `edgeRatio` of a picture without fine detail, and of one with crisp edges. */
const [BLURRED, CRISP] = [0.05, 0.2];

export function glanceAt(light: Plane, tints: [Plane, Plane]): Glance {
  const scale = GRID_SIDE / Math.max(light.width, light.height);
  const half = (pixels: number): number =>
    Math.max(4, Math.round((pixels * scale) / 2));
  const [width, height] = [half(light.width), half(light.height)];
  return {
    light: shrink(light, { width: 2 * width, height: 2 * height }),
    tints: [
      shrink(tints[0], { width, height }),
      shrink(tints[1], { width, height }),
    ],
    sharpness: sharpnessOf(light),
  };
}

/** Reads a few pixels for each cell, so 4K costs no more than 720p. */
function shrink(plane: Plane, size: Size): Grid {
  const { bytes, offset, stride, step } = plane;
  const grid = emptyGrid(size);
  const taps = (cells: number, pixels: number, apart: number): Int32Array =>
    Int32Array.from(
      { length: cells * TAPS },
      (_, i) => Math.floor(((i + 0.5) * pixels) / (cells * TAPS)) * apart,
    );
  const columns = taps(size.width, plane.width, step);
  taps(size.height, plane.height, stride).forEach((row, tap) => {
    const first = Math.floor(tap / TAPS) * size.width;
    for (let x = 0, column = 0; x < size.width; x++) {
      let sum = 0;
      for (let i = 0; i < TAPS; i++)
        sum += bytes[offset + row + columns[column++]!]!;
      grid.values[first + x]! += sum / TAPS ** 2;
    }
  });
  return grid;
}

/** The softer of the two directions counts, as motion blurs only one. */
function sharpnessOf(plane: Plane): number {
  const { width, height, stride, step } = plane;
  const turned = { width: height, height: width, stride: step, step: stride };
  const [across, down] = [edgeEnergy(plane), edgeEnergy({ ...plane, ...turned })];
  // A direction without edges borrows from the other, so stripes are sharp.
  const edgeRatio = (own: EdgeEnergy, other: EdgeEnergy): number =>
    (own.fine + 0.05 * other.fine) / (own.broad + 0.05 * other.broad + 1);
  const ratio = Math.min(edgeRatio(across, down), edgeRatio(down, across));
  const level = Math.log(ratio / BLURRED) / Math.log(CRISP / BLURRED);
  return Math.min(1, Math.max(0, level));
}

/** Squared steps between near pixels, and between pixels four times as far. */
interface EdgeEnergy {
  fine: number;
  broad: number;
}

function edgeEnergy(plane: Plane): EdgeEnergy {
  const { bytes, offset, width, height, stride, step } = plane;
  const pixels = Math.ceil(Math.max(width, height) / SHARPNESS_SIDE);
  const apart = pixels * step;
  let [fine, broad] = [0, 0];
  for (let line = 0; line < SHARPNESS_LINES; line++) {
    const row = Math.floor(((line + 0.5) * height) / SHARPNESS_LINES);
    const start = offset + row * stride;
    for (let at = start; at < start + (width - 4 * pixels) * step; at += apart) {
      const near = Math.abs(bytes[at + apart]! - bytes[at]!) - NOISE_LEVELS;
      const far = Math.abs(bytes[at + 4 * apart]! - bytes[at]!) - NOISE_LEVELS;
      if (near > 0) fine += near * near;
      if (far > 0) broad += far * far;
    }
  }
  return { fine, broad };
}
