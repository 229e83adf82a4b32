import { describe, expect, test } from "vitest";
import type { Mix } from "../../schema/mix";
import { carryPulse } from "../carryPulse";
import { beatMapOf, lengthOf, mixOf, planned, steadyBeats } from "./mixes";

/** At 120 BPM. */
const beatsOf = ({ cuts }: Mix) =>
  cuts.map((cut) => Math.round(lengthOf(cut) * 2)).join("");

const club = beatMapOf(steadyBeats(120, 60), {
  parts: [
    ["buildup", 2, 4],
    ["drop", 4, 6],
    ["break", 6, 8],
  ],
});
const clubMix = { beatMap: club, songStartSec: 0 };

describe("cut lengths", () => {
  test.each([
    ["normal", "2222" + "44" + "11111111" + "44" + "2222"],
    ["calm", "44" + "8" + "2222" + "8" + "44"],
    ["fast", "11111111" + "2222" + "11111111" + "2222" + "11111111"],
  ] as const)("follow the sections at the %s pace", (pace, lengths) => {
    expect(beatsOf(planned(mixOf({ ...clubMix, pace })))).toBe(lengths);
  });

  test("round down to whole beats for a short clip, and stay with the bars", () => {
    const mix = planned(
      mixOf({ ...clubMix, lengths: [1.7], exportLengthSec: 8 }),
    );
    expect(beatsOf(mix)).toBe("2222" + "3131");
  });

  test("are one beat for a clip shorter than a beat", () => {
    expect(
      beatsOf(planned(mixOf({ lengths: [0.17], exportLengthSec: 3 }))),
    ).toBe("111111");
  });

  test("give a remainder under one beat to the last shot", () => {
    const { cuts } = planned(mixOf({ exportLengthSec: 4.4 }));
    expect(cuts.at(-1)).toMatchObject({ startSec: 3, endSec: 4.4 });
  });

  test("keep a whole song's lead-in in the first cut, and find the bar after a pickup", () => {
    const beatMap = beatMapOf(steadyBeats(120, 6, 0.7), { pickup: 1 });
    const { cuts } = planned(mixOf({ beatMap, durationSec: 6 }));
    expect(cuts.map((cut) => cut.startSec)).toEqual([
      0, 1.2, 2.2, 3.2, 4.2, 5.2,
    ]);
  });

  test("do not drift over a minute of one-beat cuts at 128 BPM", () => {
    const beatMap = beatMapOf(steadyBeats(128, 60));
    const { cuts } = planned(
      mixOf({ beatMap, exportLengthSec: 60, pace: "fast" }),
    );
    expect(cuts).toHaveLength(128);
    for (const { index, startSec } of cuts)
      expect(Math.abs(startSec - (index * 60) / 128)).toBeLessThan(0.0167);
  });

  test("go on through a beatless tail, with one 2 s clip", () => {
    const beatMap = carryPulse(beatMapOf(steadyBeats(120, 15)), 30);
    const mix = planned(
      mixOf({ beatMap, durationSec: 30, lengths: [2], exportLengthSec: 60 }),
    );
    expect(beatsOf(mix)).toBe("2".repeat(30));
  });
});

describe("the stretch of the song", () => {
  const beats = steadyBeats(120, 180);
  const startOf = (mix: Mix) => planned(mix).plannedSongStartSec;

  test("has the drop a little way in", () => {
    const beatMap = beatMapOf(beats, {
      parts: [
        ["buildup", 42, 50],
        ["drop", 50, 66],
      ],
    });
    const wait = 100 - startOf(mixOf({ beatMap, durationSec: 180 }));
    expect(wait).toBeGreaterThanOrEqual(4);
    expect(wait).toBeLessThanOrEqual(6);
  });

  test("is the liveliest when there is no drop", () => {
    const beatMap = beatMapOf(beats);
    beatMap.barEnergy.fill(0.9, 30, 40);
    expect(startOf(mixOf({ beatMap, durationSec: 180 }))).toBe(60);
  });

  test("snaps the person's choice to a downbeat that leaves room", () => {
    expect(startOf(mixOf({ songStartSec: 13.2 }))).toBe(14);
    expect(startOf(mixOf({ songStartSec: 59 }))).toBe(40);
  });

  test("leaves some song for the free tier's outro", () => {
    const beatMap = beatMapOf(steadyBeats(120, 60));
    beatMap.barEnergy.fill(0.9, 20);
    expect(startOf(mixOf({ beatMap }))).toBe(40);
    expect(planned(mixOf({ beatMap }), {}, "free").plannedSongStartSec).toBe(
      38,
    );
  });

  test("is 20 s at most on the free tier", () => {
    const { cuts } = planned(mixOf({ exportLengthSec: 60 }), {}, "free");
    expect(cuts.at(-1)!.endSec).toBe(20);
  });
});
