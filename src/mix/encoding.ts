import { totalFrames, type Scene } from "./scene";
import type { Resolution } from "./schema/settings";
import { toSeconds } from "./time";

/** Bits a second in the exported file. */
export const VIDEO_BITRATES: Record<Resolution, number> = {
  720: 6_000_000,
  1080: 10_000_000,
  2160: 36_000_000,
};
export const AUDIO_BITRATE = 192_000;

/** Encoders overshoot their bitrate on busy pictures. */
const OVERSHOOT = 1.2;

export function estimatedBytes(scene: Scene): number {
  const bitrate = VIDEO_BITRATES[scene.settings.resolution] + AUDIO_BITRATE;
  return Math.ceil((OVERSHOOT * bitrate * toSeconds(totalFrames(scene))) / 8);
}
