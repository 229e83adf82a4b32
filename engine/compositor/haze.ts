import type { Size } from "@/mix/geometry";
import type { Gpu } from "./gl/gpu";
import { Plate } from "./gl/plate";
import { BLUR_PASS } from "./passes";
import { PLATE_SIGNAL, resample } from "./source/resample";

/** Pixels on the shorter side, whatever the size of the frame. */
const HAZE_SIDE = 54;

/** The frame's shape, with a shorter side of `side`. */
export function withShortSide(frame: Size, side: number): Size {
  const scale = side / Math.min(frame.width, frame.height);
  return {
    width: Math.round(frame.width * scale),
    height: Math.round(frame.height * scale),
  };
}

/** A small, widely blurred copy of a picture, in the frame's shape. */
export class Haze {
  readonly plate: Plate;
  private readonly between: Plate;

  constructor(private readonly gpu: Gpu) {
    this.plate = new Plate(gpu.gl);
    this.between = new Plate(gpu.gl);
  }

  /** `map` leads from a place in the frame to that place in `from`. */
  draw(from: Plate, map: DOMMatrix, frame: Size): void {
    const { gpu, plate, between } = this;
    const size = withShortSide(frame, HAZE_SIDE);
    const signal = PLATE_SIGNAL;
    resample(gpu, { from, signal, map, taps: 3, to: plate, size });
    gpu.draw(BLUR_PASS, between.sheets(size), {
      ...plate.named("source"),
      stride: [1 / size.width, 0],
    });
    gpu.draw(BLUR_PASS, plate.sheets(size), {
      ...between.named("source"),
      stride: [0, 1 / size.height],
    });
  }
}
