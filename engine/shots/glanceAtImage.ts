import type { Size } from "@/mix/geometry";
import { glanceAt, SHARPNESS_SIDE, type Glance, type Plane } from "./glance";

/** Reads frames one at a time, through one buffer. */
export class FrameReader {
  private bytes = new Uint8Array();

  /** Copying a frame's own planes is far cheaper without a GPU than drawing it. */
  async glanceAt(frame: VideoFrame): Promise<Glance> {
    const { format, visibleRect } = frame;
    const { width, height } = visibleRect!;
    if (format !== "I420" && format !== "NV12")
      return glanceAtImage(frame, { width, height });
    if (this.bytes.length < frame.allocationSize())
      this.bytes = new Uint8Array(frame.allocationSize());
    const { bytes } = this;
    const [light, blue, red] = await frame.copyTo(bytes).catch(() => []);
    // A hardware decoder's frames cannot always be copied.
    if (!light) return glanceAtImage(frame, { width, height });
    const step = red ? 1 : 2;
    const tint = { bytes, width: width >> 1, height: height >> 1, step };
    return glanceAt({ bytes, width, height, step: 1, ...light }, [
      { ...tint, ...blue! },
      { ...tint, ...(red ?? { ...blue!, offset: blue!.offset + 1 }) },
    ]);
  }
}

export function glanceAtImage(image: CanvasImageSource, size: Size): Glance {
  const scale = Math.min(1, SHARPNESS_SIDE / Math.max(size.width, size.height));
  const width = Math.ceil(size.width * scale);
  const height = Math.ceil(size.height * scale);
  const context = new OffscreenCanvas(width, height).getContext("2d", {
    willReadFrequently: false,
  })!;
  context.drawImage(image, 0, 0, width, height);
  const bytes = context.getImageData(0, 0, width, height).data;
  for (let at = 0; at < bytes.length; at += 4) {
    const [red, blue] = [bytes[at]!, bytes[at + 2]!];
    const light = 0.21 * red + 0.72 * bytes[at + 1]! + 0.07 * blue;
    bytes[at] = 16 + 0.86 * light;
    bytes[at + 1] = 128 + 0.47 * (blue - light);
    bytes[at + 2] = 128 + 0.56 * (red - light);
  }
  const plane = (offset: number): Plane => ({
    bytes,
    width,
    height,
    offset,
    stride: 4 * width,
    step: 4,
  });
  return glanceAt(plane(0), [plane(1), plane(2)]);
}
