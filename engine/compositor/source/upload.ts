import type { Rect } from "@/mix/frame/description";
import type { Size } from "@/mix/geometry";
import { Plate } from "../gl/plate";
import type { Picture, Route } from "../types";
import { planesSignal, rgbaSignal, type Signal } from "./encoding";
import { PlaneCopier, planeFormatOf } from "./planes";
import { fractionsOf, WHOLE } from "./regions";

type Source = Picture["source"];

/** A source as it was decoded, on the GPU. */
export interface Upload {
  plate: Plate;
  /** The part of the source that the plate holds. */
  region: Rect;
  signal: Signal;
}

/** In stored pixels, which need not be square. */
export const sizeOf = (source: Source): Size =>
  source instanceof VideoFrame ? source.visibleRect! : source;

export class Uploader {
  private readonly plate: Plate;
  private readonly copier = new PlaneCopier();

  constructor(
    gl: WebGL2RenderingContext,
    private readonly route: Route,
  ) {
    this.plate = new Plate(gl);
  }

  /** `window` is the part that is needed, in pixels. */
  async upload(source: Source, window: Rect): Promise<Upload> {
    const mayCopy = source instanceof VideoFrame && this.route === "planes";
    const copied = mayCopy ? await this.copy(source, window) : null;
    return copied ?? this.uploadWhole(source);
  }

  /** null for a frame that cannot be copied, as a hardware decoder's may be. */
  private async copy(frame: VideoFrame, window: Rect): Promise<Upload | null> {
    const { plate } = this;
    const format = planeFormatOf(frame);
    if (!format) return null;
    const region = fractionsOf(window, sizeOf(frame));
    const signal = planesSignal(frame.colorSpace, format.bits);
    return this.copier.copy(frame, format, window, plate).then(
      () => ({ plate, region, signal }),
      () => null,
    );
  }

  private uploadWhole(source: Source): Upload {
    const { plate } = this;
    plate.luma.fillWithImage(source);
    const tags = source instanceof VideoFrame ? source.colorSpace : {};
    return { plate, region: WHOLE, signal: rgbaSignal(tags) };
  }
}
