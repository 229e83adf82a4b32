import type { Gpu, Sheet, Uniforms } from "./gl/gpu";
import { Surface } from "./gl/surface";
import { SPRITE_PASS } from "./passes";
import type { Sprite } from "./types";

/** Draws sprites, keeping each one's texture for as long as it stays in view. */
export class SpriteLayer {
  private readonly surfaces = new Map<Sprite["image"], Surface>();

  constructor(private readonly gpu: Gpu) {}

  draw(sprites: Sprite[], sheets: Sheet[], common: Uniforms): void {
    for (const [image, surface] of this.surfaces) {
      if (sprites.some((sprite) => sprite.image === image)) continue;
      surface.dispose();
      this.surfaces.delete(image);
    }
    for (const sprite of sprites) {
      this.gpu.draw(SPRITE_PASS, sheets, {
        ...common,
        spriteImage: this.surfaceOf(sprite.image).texture,
        spriteCentre: [sprite.x, sprite.y],
        spriteSize: [sprite.width, sprite.height],
        spriteAngle: (sprite.rotation * Math.PI) / 180,
        spriteOpacity: sprite.opacity,
      });
    }
  }

  private surfaceOf(image: Sprite["image"]): Surface {
    const kept = this.surfaces.get(image);
    if (kept) return kept;
    const surface = new Surface(this.gpu.gl);
    surface.fillWithImage(image);
    this.surfaces.set(image, surface);
    return surface;
  }
}
