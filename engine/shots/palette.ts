import type { Glance } from "./glance";

const LIGHT_BINS = 8;
const TINT_BINS = 16;
const PALETTE_STEP = 5;

/** Shares of colours, spread over neighbouring bins so that drift moves little. */
export function paletteOf({ light, tints }: Glance): Float32Array {
  const shares = new Float32Array(LIGHT_BINS + 2 * TINT_BINS + 3);
  let first = 0;
  for (const grid of [light, ...tints]) {
    const bins = grid === light ? LIGHT_BINS : TINT_BINS;
    const share = PALETTE_STEP / (3 * grid.values.length);
    for (let at = 0; at < grid.values.length; at += PALETTE_STEP) {
      const place = (grid.values[at]! / 256) * bins;
      const bin = place | 0;
      shares[first + bin]! += share * (1 - place + bin);
      shares[first + bin + 1]! += share * (place - bin);
    }
    first += bins + 1;
  }
  return shares;
}

/** The share of the picture whose colours are new, from 0 to 1. */
export const recoloured = (was: Float32Array, is: Float32Array): number =>
  is.reduce((sum, share, bin) => sum + Math.abs(share - was[bin]!), 0) / 2;
