import type { FrameDescription, Rect } from "@/mix/frame/description";
import type { Size } from "@/mix/geometry";
import type { Scene } from "@/mix/scene";
import type { Picture, Sprite } from "./types";

export type { Picture, Sprite };

/** Draws described frames, for the preview and the export alike. */
export class Compositor {
  private readonly pen: OffscreenCanvasRenderingContext2D;

  /** A "file" compositor is only captured; its canvas may stay blank. */
  constructor(
    private readonly canvas: HTMLCanvasElement | OffscreenCanvas,
    readonly purpose: "screen" | "file" = "screen",
  ) {
    this.pen = (canvas as OffscreenCanvas).getContext("2d")!;
  }

  resize({ width, height }: Size): void {
    Object.assign(this.canvas, { width, height });
  }

  /** Compiles what the scene needs, so that no cut waits for it. */
  async prepare(_scene: Scene): Promise<void> {}

  async draw(
    description: FrameDescription,
    pictures: Picture[],
    sprites: Sprite[],
  ): Promise<void> {
    const { pen } = this;
    const { width, height } = this.canvas;
    pen.globalAlpha = 1;
    pen.fillRect(0, 0, width, height);
    description.shots.forEach(({ crop, inset }, index) => {
      pen.globalAlpha = index ? (description.transition?.progress ?? 1) : 1;
      this.place(pictures[index]!, {
        x: -crop.x / crop.width,
        y: -crop.y / crop.height,
        width: 1 / crop.width,
        height: 1 / crop.height,
      });
      if (inset) this.place(pictures[index]!, inset);
    });
    for (const sprite of sprites) {
      const [across, down] = [sprite.width * width, sprite.height * height];
      pen.globalAlpha = sprite.opacity;
      pen.translate(sprite.x * width, sprite.y * height);
      pen.rotate((sprite.rotation * Math.PI) / 180);
      pen.drawImage(sprite.image, -across / 2, -down / 2, across, down);
      pen.resetTransform();
    }
  }

  /** The last frame drawn. The caller closes it. */
  async capture(timestampUs: number): Promise<VideoFrame> {
    return new VideoFrame(this.canvas, { timestamp: timestampUs });
  }

  dispose(): void {}

  private place({ source, rotation }: Picture, box: Rect): void {
    const { pen } = this;
    pen.scale(this.canvas.width, this.canvas.height);
    pen.translate(box.x + box.width / 2, box.y + box.height / 2);
    pen.scale(box.width, box.height);
    pen.rotate((rotation * Math.PI) / 180);
    pen.drawImage(source, -0.5, -0.5, 1, 1);
    pen.resetTransform();
  }
}
