import type { Shot } from "@/mix/frame/description";
import type { Size } from "@/mix/geometry";
import type { Picture } from "../compositor/compositor";
import { graphics } from "../device/graphics";
import { naming } from "../media/faults";
import { decodePhoto } from "../media/photo";
import type { ShotReader } from "./shotReader";

/** A photo's motion zooms in by about this much. */
const ZOOM_ROOM = 1.15;

function neededWidth({ item, crop, inset }: Shot, frame: Size): number {
  const shown = inset ? frame.width * inset.width : frame.width / crop.width;
  const longSide = Math.max(item.width, item.height);
  const largest = Math.min(1, graphics().maxTextureSide / longSide);
  return Math.min(shown, Math.floor(item.width * largest));
}

export class PhotoReader implements ShotReader {
  readonly lag = 0;
  private readonly width: number;
  private decoding: Promise<void> | null = null;
  private picture: Picture | null = null;
  private isClosed = false;

  constructor(
    private readonly first: Shot,
    { width, height }: Size,
  ) {
    const roomy = { width: width * ZOOM_ROOM, height: height * ZOOM_ROOM };
    this.width = neededWidth(first, roomy);
  }

  covers(shot: Shot, frameSize: Size): boolean {
    return (
      !this.isClosed &&
      shot.item.id === this.first.item.id &&
      neededWidth(shot, frameSize) <= this.width * ZOOM_ROOM
    );
  }

  reach(): Promise<void> {
    return (this.decoding ??= this.decode());
  }

  take(): Picture | null {
    return this.picture;
  }

  rest(): void {}

  close(): void {
    this.isClosed = true;
    this.picture?.source.close();
  }

  private async decode(): Promise<void> {
    const { item } = this.first;
    try {
      const source = await decodePhoto(item.id, this.width);
      this.picture = { source, rotation: 0 };
      if (this.isClosed) source.close();
    } catch (error) {
      this.close();
      throw naming(item, error);
    }
  }
}
