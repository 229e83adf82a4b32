export const FONT_IDS = [
  "classic",
  "poster",
  "serif",
  "script",
  "marker",
  "round",
  "comic",
  "typed",
] as const;
export type FontId = (typeof FONT_IDS)[number];

interface LabelFont {
  name: string;
  /** Evens out how large the faces look at one nominal size. */
  size: number;
  /** From one baseline to the next, in ems. */
  leading: number;
}

export const FONTS: Record<FontId, LabelFont> = {
  classic: { name: "Classic", size: 1, leading: 1.24 },
  poster: { name: "Poster", size: 1.14, leading: 1.26 },
  serif: { name: "Serif", size: 1.14, leading: 1.18 },
  script: { name: "Script", size: 1.02, leading: 1.5 },
  marker: { name: "Marker", size: 1, leading: 1.24 },
  round: { name: "Round", size: 1.08, leading: 1.2 },
  comic: { name: "Comic", size: 1.24, leading: 1.12 },
  typed: { name: "Typed", size: 0.98, leading: 1.22 },
};

/** Phones have their own emoji, so only browsers are given that face. */
export type FaceId = FontId | "emoji";

/** The id under which a host lets the engine read a face. */
export const fontFileId = (face: FaceId): string => `font:${face}`;

/** The family name under which app and engine each register a face. */
export const fontFamily = (face: FaceId): string => `Label-${face}`;
