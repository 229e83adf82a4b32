import { z } from "zod";
import { FONT_IDS } from "../labels/fonts";
import { isWithinLimit, MAX_CHARACTERS } from "../labels/text";

export const ENTRANCE_MS = { least: 100, most: 2000 };

/** The part of a label that the next new label inherits. */
export const labelStyleSchema = z.object({
  fontId: z.enum(FONT_IDS).default("classic"),
  /** Of the letters; with a backing, of the backing. */
  colour: z
    .string()
    .regex(/^#[0-9a-f]{6}$/i, "must be a colour such as #ffcc00")
    .default("#ffffff"),
  finish: z.enum(["shadow", "outline", "backing"]).default("shadow"),
  align: z.enum(["left", "center", "right"]).default("center"),
});
export type LabelStyle = z.infer<typeof labelStyleSchema>;

export const labelSchema = labelStyleSchema.extend({
  id: z.string(),
  projectId: z.string(),
  text: z
    .string()
    .refine(isWithinLimit, `must be at most ${MAX_CHARACTERS} characters`),
  /** Drawn large, with no outline or backing. */
  isEmoji: z.boolean().default(false),
  /** The label's centre, from 0 to 1. */
  x: z.number().min(0).max(1).default(0.5),
  y: z.number().min(0).max(1).default(0.5),
  scale: z.number().positive().default(1),
  /** Degrees, clockwise. */
  rotation: z.number().default(0),
  entrance: z.enum(["fade", "slide", "none"]).default("none"),
  /** The way a slide travels. */
  slideDir: z.enum(["left", "right", "up", "down"]).nullable().default(null),
  entranceMs: z.int().min(ENTRANCE_MS.least).max(ENTRANCE_MS.most).default(600),
  /** Leaves the way it came. */
  leaves: z.boolean().default(false),
  /** Swells on every beat. */
  pulses: z.boolean().default(false),
  rangeKind: z.enum(["all", "clip", "span"]).default("all"),
  /** Cut indices, from 0. Both ends are included. */
  fromCut: z.int().nonnegative().nullable().default(null),
  toCut: z.int().nonnegative().nullable().default(null),
});
export type Label = z.infer<typeof labelSchema>;

/** A label as someone writes it in a settings file. */
export const writtenLabelSchema = labelSchema
  .omit({ projectId: true })
  .refine(({ rangeKind, fromCut }) => rangeKind === "all" || fromCut !== null, {
    path: ["fromCut"],
    message: "is needed for a range",
  })
  .refine(
    ({ rangeKind, fromCut, toCut }) =>
      rangeKind !== "span" || (toCut !== null && toCut >= (fromCut ?? 0)),
    { path: ["toCut"], message: "must be at least fromCut" },
  );
