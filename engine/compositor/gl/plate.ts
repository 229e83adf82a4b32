import type { Size } from "@/mix/geometry";
import type { Sheet, Uniforms } from "./gpu";
import { Surface } from "./surface";

const shrunk = (size: Size, across: number, down: number): Size => ({
  width: Math.ceil(size.width / across),
  height: Math.ceil(size.height / down),
});

/**
 * A picture as video holds it: luma, and chroma at half the size. Without a
 * GPU, this is read and drawn in well under the time that RGB takes.
 */
export class Plate {
  readonly luma: Surface;
  readonly chroma: Surface;

  constructor(gl: WebGL2RenderingContext) {
    this.luma = new Surface(gl);
    this.chroma = new Surface(gl);
  }

  /** Readies the plate to be drawn into. */
  sheets(size: Size): Sheet[] {
    this.luma.reserve(size, 1);
    this.chroma.reserve(shrunk(size, 2, 2), 2);
    return [
      { kind: "LUMA", surface: this.luma },
      { kind: "CHROMA", surface: this.chroma },
    ];
  }

  /**
   * The same bytes, four to a texel, which is faster to draw. They can be read
   * back, but not sampled or blended. The width is a multiple of four.
   */
  packedSheets(size: Size): Sheet[] {
    this.luma.reserve(shrunk(size, 4, 1), 4);
    this.chroma.reserve(shrunk(size, 4, 2), 4);
    return [
      { kind: "PACKED_LUMA", surface: this.luma },
      { kind: "PACKED_CHROMA", surface: this.chroma },
    ];
  }

  /** The samplers `<name>Luma` and `<name>Chroma`. */
  named(name: string): Uniforms {
    return {
      [`${name}Luma`]: this.luma.texture,
      [`${name}Chroma`]: this.chroma.texture,
    };
  }
}
