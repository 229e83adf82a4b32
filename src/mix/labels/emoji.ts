import { charactersOf } from "./text";

/** The fields of an Emojibase record that are used here. */
export interface EmojiRecord {
  emoji: string;
  label: string;
  /** The version of the emoji standard that brought it in. */
  version: number;
  group?: number;
  order?: number;
  tags?: string[];
  /** From 1, light, to 5, dark; a pair for two people who differ. */
  tone?: number | number[];
  skins?: EmojiRecord[];
}

export interface Pickable {
  emoji: string;
  name: string;
}

export interface Emoji extends Pickable {
  group: number;
  /** In lower case: those of its name, then its keywords. */
  words: string[];
}

/** Swatches of skin and hair, which are parts of other emoji. */
const COMPONENTS = 2;

/** These fill up the recent ones, so that the picker never opens empty. */
const POPULAR = charactersOf(
  "❤️😍😂🔥🎉✨🥳😎🥰🤩😭🤯💯⭐🌈☀️🌴🌊🏔️✈️📍🎂🥂🍕🎶🎬📸⚽🏆💍🌸🐶🐱👀💥🚀",
);
const RECENT_COUNT = 40;

const wordsOf = (text: string): string[] =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .split(/[\s:,“”()-]+/)
    .filter(Boolean);

/** What a font of `newestVersion` can draw, in one skin tone; 0 is yellow. */
export function offeredEmoji(
  records: EmojiRecord[],
  newestVersion: number,
  tone: number,
): Emoji[] {
  const isDrawn = ({ version }: EmojiRecord): boolean =>
    version <= newestVersion;
  return records
    .filter(isDrawn)
    .sort((a, b) => (a.order ?? 0) - (b.order ?? 0))
    .flatMap(({ emoji, label, group, tags = [], skins = [] }) => {
      if (group === undefined || group === COMPONENTS) return [];
      const toned = skins.find((skin) => skin.tone === tone && isDrawn(skin));
      const words = wordsOf([label, ...tags].join(" "));
      return { emoji: toned?.emoji ?? emoji, name: label, group, words };
    });
}

/** `used` may be in other skin tones than `all`, and keep theirs. */
export function recentEmoji(all: Emoji[], used: string[]): Pickable[] {
  const bare = (emoji: string): string =>
    emoji.replace(/\p{Emoji_Modifier}|\ufe0f/gu, "");
  const known = new Map(all.map((one) => [bare(one.emoji), one]));
  return [...new Set([...used, ...POPULAR])]
    .slice(0, RECENT_COUNT)
    .flatMap((emoji) => {
      const name = known.get(bare(emoji))?.name;
      return name ? { emoji, name } : [];
    });
}

/** Every word typed must start one of an emoji's. The closest come first. */
export function searchEmoji(all: Emoji[], query: string): Emoji[] {
  const wanted = wordsOf(query);
  const remoteness = ({ name, words }: Emoji): number => {
    const named = wordsOf(name);
    if (wanted.every((word) => named.includes(word))) return named.length;
    return wanted.every((word) => words.includes(word)) ? 100 : 200;
  };
  return all
    .filter(({ words }) =>
      wanted.every((start) => words.some((word) => word.startsWith(start))),
    )
    .map((emoji) => ({ emoji, rank: remoteness(emoji) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ emoji }) => emoji);
}
