import fc from "fast-check";
import { expect, test } from "vitest";
import { lengthOffers, offeredLength } from "../lengths";
import { MAX_SONG_SEC } from "../limits";
import { WHOLE_SONG_SEC } from "../schema/settings";
import { TIER_IDS, TIERS } from "../tiers";

test("Free locks what would last over 20 s, but not the whole of a short song", () => {
  const locked = (songSec) =>
    lengthOffers(songSec, "free")
      .filter((offer) => offer.isLocked)
      .map((offer) => offer.seconds);
  expect(locked(45)).toEqual([30, WHOLE_SONG_SEC]);
  expect(locked(18)).toEqual([]);
});

test("the length shown as chosen is an open offer, and is the length of the mix", () => {
  const stored = lengthOffers(MAX_SONG_SEC, "pro").map(
    (offer) => offer.seconds,
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...stored),
      fc.integer({ min: 1, max: MAX_SONG_SEC }),
      fc.constantFrom(...TIER_IDS),
      (wantedSec, songSec, tier) => {
        const seconds = offeredLength(wantedSec, songSec, tier);
        expect(lengthOffers(songSec, tier)).toContainEqual({
          seconds,
          isLocked: false,
        });
        expect(Math.min(seconds, songSec)).toBe(
          Math.min(wantedSec, songSec, TIERS[tier].maxLengthSec),
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
