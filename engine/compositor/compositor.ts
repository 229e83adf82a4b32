import { Fault } from "@/mix/fault";
import type { FrameDescription } from "@/mix/frame/description";
import type { Size } from "@/mix/geometry";
import type { Scene } from "@/mix/scene";
import { graphics } from "../device/graphics";
import { nextTask } from "../jobs/waiting";
import { Context } from "./gl/context";
import { Plate } from "./gl/plate";
import { typicalFrames } from "./rehearsal";
import { Studio } from "./studio";
import type { Picture, Route, Sprite } from "./types";

export type { Picture, Sprite };

const BT709: VideoColorSpaceInit = {
  primaries: "bt709",
  transfer: "bt709",
  matrix: "bt709",
  fullRange: false,
};

/** Draws described frames, for the preview and the export alike. */
export class Compositor {
  /** The system took the GPU away and gave it back: the canvas is blank. */
  onRestored: () => void = () => {};
  private readonly context: Context;
  private readonly route: Route = graphics().isSoftware ? "planes" : "direct";
  private studio: Studio | null = null;
  private size: Size;
  private bytes = new Uint8Array();

  /** A "file" compositor is only captured; its canvas may stay blank. */
  constructor(
    private readonly canvas: HTMLCanvasElement | OffscreenCanvas,
    private readonly purpose: "screen" | "file" = "screen",
  ) {
    this.context = new Context(canvas, () => {
      this.studio = null;
      this.onRestored();
    });
    this.size = { width: canvas.width, height: canvas.height };
  }

  private get skipsCanvas(): boolean {
    return this.purpose === "file" && this.route === "planes";
  }

  resize({ width, height }: Size): void {
    if (width === this.size.width && height === this.size.height) return;
    this.size = { width, height };
    if (!this.skipsCanvas) Object.assign(this.canvas, this.size);
  }

  /** Compiles what the scene needs, so that playback waits at no cut. */
  async prepare(scene: Scene): Promise<void> {
    if (this.purpose === "file") return;
    for (const frame of typicalFrames(scene)) {
      await this.withStudio((studio) => studio.rehearse(frame, this.size));
      await nextTask();
    }
  }

  /** `pictures` holds one for each shot. They stay the caller's to close. */
  draw(
    description: FrameDescription,
    pictures: Picture[],
    sprites: Sprite[],
  ): Promise<void> {
    return this.withStudio((studio) =>
      studio.draw(description, pictures, sprites, this.size),
    );
  }

  /** The last frame drawn. The caller closes it. */
  async capture(timestamp: number): Promise<VideoFrame> {
    const film = this.studio?.film;
    const frame = film
      ? this.readBack(film, timestamp)
      : await this.snapshot(timestamp);
    if (this.studio && !this.context.gl.isContextLost()) return frame;
    frame.close();
    throw new Fault("interrupted", "The system interrupted the drawing.");
  }

  dispose(): void {
    this.studio = null;
    this.context.dispose();
  }

  /** In WebKit, a frame made straight from a WebGL canvas is upside down. */
  private async snapshot(timestamp: number): Promise<VideoFrame> {
    const bitmap = await createImageBitmap(this.canvas);
    const frame = new VideoFrame(bitmap, { timestamp, alpha: "discard" });
    bitmap.close();
    return frame;
  }

  private readBack(film: Plate, timestamp: number): VideoFrame {
    const { width, height } = this.size;
    const length = 1.5 * width * height;
    if (this.bytes.length !== length) this.bytes = new Uint8Array(length);
    film.luma.readInto(this.bytes);
    film.chroma.readInto(this.bytes.subarray(width * height));
    return new VideoFrame(this.bytes, {
      format: "NV12",
      codedWidth: width,
      codedHeight: height,
      colorSpace: BT709,
      timestamp,
    });
  }

  /** Work that a lost context spoils is done again once it is back. */
  private async withStudio(work: (studio: Studio) => unknown): Promise<void> {
    const { gl } = this.context;
    do {
      await this.context.ready();
      try {
        const film = (): Plate | null =>
          this.skipsCanvas ? new Plate(gl) : null;
        await work((this.studio ??= new Studio(gl, this.route, film())));
      } catch (error) {
        if (!gl.isContextLost()) throw error;
      }
    } while (gl.isContextLost());
  }
}
