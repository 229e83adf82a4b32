export const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));

export const lerp = (from: number, to: number, amount: number): number =>
  from + (to - from) * amount;

/** A repeatable stream of numbers from 0 up to, but not including, 1. */
export function seededRandom(seed: number): () => number {
  let state = seed | 0;
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  };
}
