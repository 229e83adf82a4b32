import type { Resolution } from "./schema/settings";

/** Bits a second in the exported file. */
export const VIDEO_BITRATES: Record<Resolution, number> = {
  720: 6_000_000,
  1080: 10_000_000,
  2160: 36_000_000,
};
export const AUDIO_BITRATE = 192_000;
