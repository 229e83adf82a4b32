import { WHOLE_SONG_SEC } from "./schema/settings";

export const TIER_IDS = ["free", "standard", "pro"] as const;
export type Tier = (typeof TIER_IDS)[number];

export interface TierRules {
  name: string;
  maxVideos: number;
  maxPhotos: number;
  maxLengthSec: number;
  hasOutro: boolean;
  hasFavourites: boolean;
  /** The editor, projects, label ranges and the Pro transitions. */
  hasProTools: boolean;
}

const STANDARD: TierRules = {
  name: "Standard",
  maxVideos: Infinity,
  maxPhotos: 120,
  maxLengthSec: WHOLE_SONG_SEC,
  hasOutro: false,
  hasFavourites: true,
  hasProTools: false,
};

export const TIERS: Record<Tier, TierRules> = {
  free: {
    name: "Free",
    maxVideos: 8,
    maxPhotos: 20,
    maxLengthSec: 20,
    hasOutro: true,
    hasFavourites: false,
    hasProTools: false,
  },
  standard: STANDARD,
  pro: { ...STANDARD, name: "Pro", hasProTools: true },
};

/** Whether `tier` has everything that `other` has. */
export const includesTier = (tier: Tier, other: Tier): boolean =>
  TIER_IDS.indexOf(tier) >= TIER_IDS.indexOf(other);
