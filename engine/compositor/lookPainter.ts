import type { FrameDescription } from "@/mix/frame/description";
import type { Size } from "@/mix/geometry";
import { OUTRO_SEC } from "@/mix/scene";
import type { Gpu, Pass, Sheet, Uniforms } from "./gl/gpu";
import { Plate } from "./gl/plate";
import { Haze, withShortSide } from "./haze";
import { viewOfPlate, viewUniforms, type View } from "./lane";
import { lookPasses, OUTRO_PASSES, overlayPass, type Look } from "./passes";

/** Pixels on the shorter side of what a look's `soften` draws. */
const SOFT_SIDE = 180;

/** A frame being drawn. */
export interface Canvas {
  description: FrameDescription;
  size: Size;
  sheets: Sheet[];
}

/** The uniforms of `preamble.glsl`. */
export function frameUniforms({ description, size }: Canvas): Uniforms {
  const { time, rhythm, transition, effect, outroSec } = description;
  const side = Math.min(size.width, size.height);
  return {
    ...rhythm,
    time,
    frameSize: [size.width / side, size.height / side],
    pixel: 1 / side,
    progress: transition?.progress ?? (outroSec ?? 0) / OUTRO_SEC,
    strength: effect?.strength ?? 0,
  };
}

/** What is drawn after the shots, or in their place. */
export function layersOf({ shots, overlayPackId }: FrameDescription): Pass[] {
  if (shots.length === 0) return OUTRO_PASSES;
  return overlayPackId ? [overlayPass(overlayPackId)] : [];
}

/** Draws shots through their transition, effect and overlay pack. */
export class LookPainter {
  private readonly soft: Plate;
  private readonly haze: Haze;
  /** A transition, when an effect follows it. */
  private readonly between: Plate;

  constructor(private readonly gpu: Gpu) {
    this.soft = new Plate(gpu.gl);
    this.haze = new Haze(gpu);
    this.between = new Plate(gpu.gl);
  }

  draw(canvas: Canvas, views: View[]): void {
    const { description, sheets } = canvas;
    const common = frameUniforms(canvas);
    if (views.length > 0) this.drawShots(canvas, views);
    for (const pass of layersOf(description))
      this.gpu.draw(pass, sheets, common);
  }

  private drawShots(canvas: Canvas, views: View[]): void {
    const { transition, effect } = canvas.description;
    const first: Look | null = transition && {
      kind: "transitions",
      id: transition.id,
    };
    const second: Look | null = effect && { kind: "effects", id: effect.id };
    if (!first || !second) return this.drawLook(canvas, first ?? second, views);
    const sheets = this.between.sheets(canvas.size);
    this.drawLook({ ...canvas, sheets }, first, views);
    this.drawLook(canvas, second, [viewOfPlate(this.between)]);
  }

  private drawLook(canvas: Canvas, look: Look | null, views: View[]): void {
    const { gpu, soft, haze } = this;
    const isWhole = views.some((view) => view.inset);
    const { soften, needsHaze, main } = lookPasses(look, isWhole);
    const uniforms = {
      ...frameUniforms(canvas),
      ...viewUniforms(views[0]!, "outgoing"),
      ...viewUniforms(views.at(-1)!, "incoming"),
    };
    if (soften) {
      const sheets = soft.sheets(withShortSide(canvas.size, SOFT_SIDE));
      gpu.draw(soften, sheets, { ...uniforms, pixel: 1 / SOFT_SIDE });
    }
    if (needsHaze) haze.draw(soft, new DOMMatrix(), canvas.size);
    gpu.draw(main, canvas.sheets, {
      ...uniforms,
      ...soft.named("soft"),
      ...haze.plate.named("haze"),
    });
  }
}
