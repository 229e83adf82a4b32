import fc from "fast-check";
import { expect, test } from "vitest";
import type { Cut } from "@/mix/schema/cut";
import { toFrame, toSeconds } from "@/mix/time";
import { BEAT_WIDTH, layOutTiles, tileAt } from "../tileLayout";

test("tiles abut, and are as wide as their beats at any tempo", () => {
  const beatCounts = fc.array(fc.constantFrom(1, 2, 4), {
    minLength: 1,
    maxLength: 40,
  });
  fc.assert(
    fc.property(
      fc.integer({ min: 60, max: 200 }),
      beatCounts,
      (bpm, counts) => {
        const beats = Array.from({ length: 161 }, (_, i) => (i * 60) / bpm);
        const timeOf = (beat: number) => toSeconds(toFrame(beats[beat]!));
        let beat = 0;
        const cuts = counts.map(
          (count) =>
            ({
              startSec: timeOf(beat),
              endSec: timeOf((beat += count)),
            }) as Cut,
        );
        const tiles = layOutTiles({ cuts, beats, downbeats: [] });
        tiles.forEach((tile, index) => {
          const before = tiles[index - 1];
          expect(tile.left).toBe(before ? before.left + before.width : 0);
          expect(tile.width).toBe(counts[index]! * BEAT_WIDTH);
          expect(tile.ticks[0]?.x).toBe(0);
          expect(tileAt(tiles, toFrame(tile.cut.endSec) - 1)).toBe(tile);
        });
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});
