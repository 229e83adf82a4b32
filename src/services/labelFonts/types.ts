import type { FaceId } from "@/mix/labels/fonts";

export interface LabelFontService {
  /** The module id of every face that is bundled on this platform. */
  assets: Partial<Record<FaceId, number>>;
  /** The newest version of the emoji standard that can be drawn. */
  emojiVersion: number;
  /** Makes the faces known to the app's own text. */
  register(): Promise<void>;
  /** A value for the style `fontFamily`. */
  family(face: FaceId): string | undefined;
}
