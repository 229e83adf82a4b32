import { z } from "zod";

export const songSchema = z.object({
  id: z.string(),
  source: z.enum(["library", "file"]),
  uri: z.string(),
  title: z.string(),
  durationSec: z.number().positive(),
});
export type Song = z.infer<typeof songSchema>;

const sectionSchema = z.object({
  start: z.number(),
  end: z.number(),
  kind: z.enum(["intro", "buildup", "drop", "break", "outro"]),
});
export type Section = z.infer<typeof sectionSchema>;

/** Times are seconds from the start of the song. */
export const beatMapSchema = z.object({
  bpm: z.number().positive(),
  beats: z.array(z.number()),
  downbeats: z.array(z.number()),
  /** Ordinary stretches, such as verses, lie in no section. */
  sections: z.array(sectionSchema),
  /** When false, `beats` is an even grid. */
  hasClearBeat: z.boolean(),
  /** Loudness from 0 to 1, evenly spaced over the song. */
  waveform: z.array(z.number()),
  /** From 0 to 1, for the bar that starts on each downbeat. */
  barEnergy: z.array(z.number()),
});
export type BeatMap = z.infer<typeof beatMapSchema>;

export const songBeatMapSchema = beatMapSchema.extend({ songId: z.string() });
export type SongBeatMap = z.infer<typeof songBeatMapSchema>;
