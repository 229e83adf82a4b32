import { WHOLE_SONG_SEC } from "./schema/settings";
import { TIERS, type Tier } from "./tiers";

const LENGTHS_SEC = [10, 15, 20, 30, 60, 90];

export interface LengthOffer {
  /** The value for `exportLengthSec`. */
  seconds: number;
  isLocked: boolean;
}

/** The lengths that are shorter than the song, then the whole song. */
export function lengthOffers(songSec: number, tier: Tier): LengthOffer[] {
  return [
    ...LENGTHS_SEC.filter((seconds) => seconds < songSec),
    WHOLE_SONG_SEC,
  ].map((seconds) => ({
    seconds,
    isLocked: Math.min(seconds, songSec) > TIERS[tier].maxLengthSec,
  }));
}

/** The offer that a stored length comes to, for this song and tier. */
export function offeredLength(
  wantedSec: number,
  songSec: number,
  tier: Tier,
): number {
  const allowedSec = Math.min(wantedSec, TIERS[tier].maxLengthSec);
  return allowedSec < songSec ? allowedSec : WHOLE_SONG_SEC;
}
