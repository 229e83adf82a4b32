export interface Picture {
  /** As decoded, with its colour space. A photo's bitmap is upright sRGB. */
  source: VideoFrame | ImageBitmap;
  /** Degrees clockwise that turn it upright. */
  rotation: 0 | 90 | 180 | 270;
  /** Whether left and right change places after that turn. */
  isMirrored?: boolean;
}

export interface Sprite {
  /** Uploaded once for each object, so draw a changed one on a new canvas. */
  image: OffscreenCanvas | HTMLCanvasElement;
  /** The centre, from 0 to 1. */
  x: number;
  y: number;
  /** Fractions of the frame's width and height. */
  width: number;
  height: number;
  /** Degrees, clockwise. */
  rotation: number;
  opacity: number;
}

/**
 * How pictures reach WebGL and leave it. "direct" hands over whole frames,
 * which a GPU takes without copying. "planes" copies luma and chroma by hand,
 * which is several times faster where WebGL runs on the processor.
 */
export type Route = "direct" | "planes";
