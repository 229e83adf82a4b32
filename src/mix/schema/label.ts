import { z } from "zod";

export const labelSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  text: z.string(),
  isEmoji: z.boolean(),
  /** The label's centre, from 0 to 1. */
  x: z.number(),
  y: z.number(),
  scale: z.number().positive(),
  /** Degrees, clockwise. */
  rotation: z.number(),
  entrance: z.enum(["fade", "slide", "none"]),
  slideDir: z.enum(["left", "right", "up", "down"]).nullable(),
  entranceMs: z.int().min(100).max(2000),
  rangeKind: z.enum(["all", "clip", "span"]),
  fromCut: z.int().nullable(),
  toCut: z.int().nullable(),
});
export type Label = z.infer<typeof labelSchema>;
