import type { Size } from "@/mix/geometry";
import type { Gpu } from "../gl/gpu";
import type { Plate } from "../gl/plate";
import { convertPass } from "../passes";
import type { Signal } from "./encoding";
import { columnsOf } from "./regions";

export const PLATE_SIGNAL: Signal = {
  storage: "BYTES",
  light: "READY",
  uniforms: {},
};

export interface Resampling {
  from: Plate;
  signal: Signal;
  /** From a place in `to` to that place in `from`. */
  map: DOMMatrix;
  /** Reads along each side of a pixel. Each one averages two by two. */
  taps: number;
  to: Plate;
  size: Size;
}

/** Shrinks a picture, and brings its colours to standard range. */
export function resample(gpu: Gpu, job: Resampling): void {
  const { from, signal, map, taps, to, size } = job;
  gpu.draw(convertPass(signal), to.sheets(size), {
    ...from.named("source"),
    ...signal.uniforms,
    sourceMap: columnsOf(map),
    taps,
    footprint: [1 / size.width, 1 / size.height],
  });
}
