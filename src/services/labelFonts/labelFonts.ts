import { loadAsync } from "expo-font";
import { FONT_IDS, fontFamily } from "@/mix/labels/fonts";
import { LETTER_FACES } from "./faces";
import { SYSTEM_EMOJI_VERSION } from "./systemEmoji";
import type { LabelFontService } from "./types";

export const labelFonts: LabelFontService = {
  assets: LETTER_FACES,
  emojiVersion: SYSTEM_EMOJI_VERSION,
  register: () =>
    loadAsync(
      Object.fromEntries(
        FONT_IDS.map((id) => [fontFamily(id), LETTER_FACES[id]]),
      ),
    ),
  family: (face) => (face === "emoji" ? undefined : fontFamily(face)),
};
