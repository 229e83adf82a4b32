import { offeredEmoji, type Emoji } from "@/mix/labels/emoji";
import { labelFonts } from "./labelFonts";

/** Required here, so that the large list is parsed only once it is wanted. */
export const emojiInTone = (tone: number): Emoji[] =>
  offeredEmoji(
    require("emojibase-data/en/data.json"),
    labelFonts.emojiVersion,
    tone,
  );
