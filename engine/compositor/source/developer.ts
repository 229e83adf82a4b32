import { NO_FILTER } from "@/mix/catalog/filters";
import type { Rect } from "@/mix/frame/description";
import type { Size } from "@/mix/geometry";
import { clamp } from "@/mix/math";
import type { Gpu } from "../gl/gpu";
import { Plate } from "../gl/plate";
import { filterPass } from "../passes";
import type { Picture, Route } from "../types";
import { columnsOf, fractionsOf, into, outOf, windowOf } from "./regions";
import { resample } from "./resample";
import { sizeOf, Uploader } from "./upload";

const MOST_TAPS = 4;

export interface Order {
  source: Picture["source"];
  /** The part that is wanted, as the source is stored. */
  region: Rect;
  /** The size at which the whole source would be shown, as it is stored. */
  shown: Size;
  filterId: string;
}

/** A part of a source in standard range, filtered and not much too large. */
export interface Print {
  plate: Plate;
  region: Rect;
}

/** Uploads, tone-maps, shrinks and filters, skipping what a source does not need. */
export class Developer {
  private readonly uploader: Uploader;
  private readonly converted: Plate;
  private readonly filtered: Plate;

  constructor(
    private readonly gpu: Gpu,
    route: Route,
  ) {
    this.uploader = new Uploader(gpu.gl, route);
    this.converted = new Plate(gpu.gl);
    this.filtered = new Plate(gpu.gl);
  }

  async develop(order: Order): Promise<Print> {
    const { gpu, converted, filtered } = this;
    const { window, region, size, taps } = layOut(order);
    const { signal, ...upload } = await this.uploader.upload(
      order.source,
      window,
    );
    const mapTo = (from: Print): DOMMatrix =>
      into(from.region).multiply(outOf(region));

    let print: Print = upload;
    if (signal.light !== "READY" || taps > 1) {
      const [from, map] = [print.plate, mapTo(print)];
      resample(gpu, { from, signal, map, taps, to: converted, size });
      print = { plate: converted, region };
    }
    if (order.filterId === NO_FILTER) return print;
    gpu.draw(filterPass(order.filterId), filtered.sheets(size), {
      ...print.plate.named("source"),
      sourceMap: columnsOf(mapTo(print)),
    });
    return { plate: filtered, region };
  }
}

interface Layout {
  /** The source's pixels that are needed. */
  window: Rect;
  region: Rect;
  size: Size;
  taps: number;
}

/** A print has either the source's pixels or the frame's, so is resampled once. */
function layOut({ source, region, shown }: Order): Layout {
  const stored = sizeOf(source);
  const window = windowOf(region, stored);
  const excess = Math.min(
    stored.width / shown.width,
    stored.height / shown.height,
  );
  const taps = clamp(Math.ceil(excess / 2 - 0.01), 1, MOST_TAPS);
  if (excess <= 1.01) {
    return { window, region: fractionsOf(window, stored), size: window, taps };
  }
  const size = {
    width: Math.max(1, Math.round(region.width * shown.width)),
    height: Math.max(1, Math.round(region.height * shown.height)),
  };
  return { window, region, size, taps };
}
