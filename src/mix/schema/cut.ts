import { z } from "zod";

const cropPointSchema = z.object({
  /** Seconds from the start of the cut. */
  t: z.number(),
  /** The crop's centre in the upright picture, from 0 to 1. */
  x: z.number(),
  y: z.number(),
  /** 1 is the largest crop that fills the frame; 2 is half its width. */
  scale: z.number(),
});
export type CropPoint = z.infer<typeof cropPointSchema>;

/** `startSec` and `endSec` are mix times that lie on whole frames. */
export const cutSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  mediaItemId: z.string(),
  index: z.int(),
  startSec: z.number(),
  endSec: z.number(),
  /** Seconds from the clip's first visible frame. */
  sourceInSec: z.number(),
  /** Leads into this cut, centred on `startSec`. */
  transitionId: z.string(),
  /** The person's own choice of transition; null follows `transitionId`. */
  ownTransitionId: z.string().nullable(),
  /** null inherits the whole mix's; "original" and "none" switch it off. */
  filterId: z.string().nullable(),
  effectId: z.string().nullable(),
  cropPath: z.array(cropPointSchema),
  /** What the cut showed before its item went missing. */
  lostFootage: z
    .object({
      mediaItemId: z.string(),
      sourceInSec: z.number(),
      cropPath: z.array(cropPointSchema),
    })
    .optional(),
});
export type Cut = z.infer<typeof cutSchema>;
