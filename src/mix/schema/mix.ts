import { z } from "zod";
import { cutSchema } from "./cut";
import { labelSchema } from "./label";
import { mediaItemSchema } from "./media";
import { settingsSchema } from "./settings";
import { songBeatMapSchema, songSchema } from "./song";

export const FORMAT_VERSION = 1;

export const projectSchema = settingsSchema.extend({
  id: z.string(),
  name: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  songId: z.string().nullable(),
  status: z.enum(["draft", "analysed", "exported"]),
  seed: z.int(),
  /** Where the mix starts in the song; null takes the liveliest stretch. */
  songStartSec: z.number().nonnegative().nullable(),
});
export type Project = z.infer<typeof projectSchema>;

/** A project with all of its records: the document that is stored. */
export const mixSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  project: projectSchema,
  song: songSchema.nullable(),
  beatMap: songBeatMapSchema.nullable(),
  media: z.array(mediaItemSchema),
  /** The song time on which the first of `cuts` starts. */
  plannedSongStartSec: z.number().nonnegative(),
  cuts: z.array(cutSchema),
  /** From back to front. */
  labels: z.array(labelSchema),
});
export type Mix = z.infer<typeof mixSchema>;
