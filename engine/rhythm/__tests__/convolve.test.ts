import { expect, test } from "vitest";
import { convolve } from "../convolve";

test("taps reach a dilation either way, and find zeros outside the song", () => {
  const layer = {
    dilation: 2,
    taps: 3,
    biases: [0, 0.5],
    weights: Float64Array.of(1, 10, 100, 0, -1, 0),
  };
  const output = new Float32Array(10);
  convolve(layer, Float32Array.of(1, 2, 3, 4, 5), output, 0, 5);
  expect([...output]).toEqual([
    310, -0.5, 420, -1.5, 531, -2.5, 42, -3.5, 53, -4.5,
  ]);
});
