import { fontFamily, type FaceId } from "@/mix/labels/fonts";
import { files } from "../files/files";
import { LETTER_FACES } from "./faces";
import type { LabelFontService } from "./types";

const ASSETS: Record<FaceId, number> = {
  ...LETTER_FACES,
  emoji: require("@fontsource/noto-color-emoji/files/noto-color-emoji-emoji-400-normal.woff2"),
};

/** Keeps the large emoji face from being fetched for Latin text and spaces. */
const EMOJI_RANGE =
  "U+23, U+2A, U+30-39, U+A9, U+AE, U+200D, U+203C-3299, U+FE0F, U+1F000-1FAFF, U+E0020-E007F";

export const labelFonts: LabelFontService = {
  assets: ASSETS,
  emojiVersion: 17,

  /** The browser fetches a face when some text first needs it. */
  async register() {
    for (const [face, asset] of Object.entries(ASSETS)) {
      const source = `url("${await files.bundled(asset)}")`;
      const range = face === "emoji" ? { unicodeRange: EMOJI_RANGE } : {};
      document.fonts.add(
        new FontFace(fontFamily(face as FaceId), source, range),
      );
    }
  },

  family: (face) => `${fontFamily(face)}, ${fontFamily("emoji")}, sans-serif`,
};
