import { splitGraphemes } from "unicode-segmenter/grapheme";

/** Whole characters: a flag or a family counts as one. */
export const MAX_CHARACTERS = 200;

/** Room for the longest emoji, but not for endless stacks of accents. */
const MAX_CODE_UNITS = MAX_CHARACTERS * 16;

/** Emoji with these code points are drawn as pictures, not as letters. */
const PICTURE = /\p{Emoji_Presentation}|\p{Emoji_Modifier}|\ufe0f|\u20e3/u;

export const charactersOf = (text: string): string[] => [
  ...splitGraphemes(text),
];

export const isWithinLimit = (text: string): boolean =>
  text.length <= MAX_CODE_UNITS && charactersOf(text).length <= MAX_CHARACTERS;

/** Nothing in it would leave ink. */
export const isBlank = (text: string): boolean =>
  /^[\s\p{Cf}\p{Cc}]*$/u.test(text);

export const isOnlyEmoji = (text: string): boolean =>
  !isBlank(text) &&
  charactersOf(text).every((one) => isBlank(one) || PICTURE.test(one));

/**
 * What is left of an edit that may pass the limit. The cut is made in what was
 * added, so that typing in the middle of a full label never eats its end.
 */
export function limitEdit(before: string, after: string): string {
  if (isWithinLimit(after)) return after;
  const [old, wanted] = [charactersOf(before), charactersOf(after)];
  let tail = 0;
  while (tail < old.length && old.at(-1 - tail) === wanted.at(-1 - tail))
    tail++;
  const head = wanted.slice(0, Math.min(wanted.length, MAX_CHARACTERS) - tail);
  const limited = [...head, ...old.slice(old.length - tail)].join("");
  return isWithinLimit(limited) ? limited : before;
}

/** For a row of a list, or a screen reader. */
export const oneLine = (text: string): string =>
  text.trim().replace(/\s+/g, " ");
