import type { Rect } from "@/mix/frame/description";
import type { Plate } from "../gl/plate";

interface PlaneFormat {
  bits: number;
  /** Luma samples for each chroma sample. */
  across: number;
  down: number;
  /** Whether blue and red chroma alternate in one plane. */
  isPaired: boolean;
}

/** null for a frame whose samples are hidden, RGB or transparent. */
export function planeFormatOf(frame: VideoFrame): PlaneFormat | null {
  const match = /^(?:NV12|I(420|422|444)(?:P(10|12))?)$/.exec(
    `${frame.format}`,
  );
  if (!match || frame.colorSpace.matrix === "rgb") return null;
  const [name, sampling = "420", bits = "8"] = match;
  return {
    bits: Number(bits),
    across: sampling === "444" ? 1 : 2,
    down: sampling === "420" ? 2 : 1,
    isPaired: name === "NV12",
  };
}

function pairUp<Samples extends Uint8Array | Uint16Array>(
  blue: Samples,
  red: Samples,
  pairs: Samples,
): void {
  for (let index = 0; index < pairs.length / 2; index++) {
    pairs[2 * index] = blue[index]!;
    pairs[2 * index + 1] = red[index]!;
  }
}

/** Copies a part of a frame to a plate, through one buffer that it keeps. */
export class PlaneCopier {
  private buffer = new ArrayBuffer(0);

  /** `window` is in the frame's visible pixels, and starts on even ones. */
  async copy(
    frame: VideoFrame,
    format: PlaneFormat,
    window: Rect,
    plate: Plate,
  ): Promise<void> {
    const { x = 0, y = 0 } = frame.visibleRect ?? {};
    const rect = { ...window, x: window.x + x, y: window.y + y };
    const chromaSize = {
      width: Math.ceil(rect.width / format.across),
      height: Math.ceil(rect.height / format.down),
    };
    const depth = format.bits > 8 ? 2 : 1;
    const lumaBytes = rect.width * rect.height * depth;
    const count = chromaSize.width * chromaSize.height;
    const copiedBytes = lumaBytes + 2 * count * depth;
    const neededBytes = copiedBytes + 2 * count * depth;
    if (this.buffer.byteLength < neededBytes) {
      this.buffer = new ArrayBuffer(neededBytes);
    }
    const { buffer } = this;
    await frame.copyTo(buffer, { rect });

    if (!format.isPaired) {
      const Samples = depth === 2 ? Uint16Array : Uint8Array;
      pairUp(
        new Samples(buffer, lumaBytes, count),
        new Samples(buffer, lumaBytes + count * depth, count),
        new Samples(buffer, copiedBytes, 2 * count),
      );
    }
    const pairsAt = format.isPaired ? lumaBytes : copiedBytes;
    const pairs = new Uint8Array(buffer, pairsAt, 2 * count * depth);
    plate.luma.fillWithBytes(rect, depth, new Uint8Array(buffer, 0, lumaBytes));
    plate.chroma.fillWithBytes(chromaSize, depth === 2 ? 4 : 2, pairs);
  }
}
