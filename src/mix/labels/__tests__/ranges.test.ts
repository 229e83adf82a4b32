import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { writtenLabelSchema } from "../../schema/label";
import {
  carryRanges,
  clampRanges,
  coveredCuts,
  labelsForTier,
  rangeBetween,
  rangeName,
} from "../ranges";
import { aLabel, cutsOf } from "./samples";

const ranged = (from: number, to: number) => aLabel(rangeBetween(from, to));
const lengths = fc.array(fc.constantFrom(0.5, 1, 2), {
  minLength: 2,
  maxLength: 20,
});
const SEEDED = { seed: 7 };

describe("a range", () => {
  it("puts its ends in order, and is named from 1", () => {
    expect(rangeBetween(4, 1)).toEqual({
      rangeKind: "span",
      fromCut: 1,
      toCut: 4,
    });
    expect(rangeName(ranged(1, 2), 5)).toBe("Clips 2–3");
    expect(rangeName(ranged(0, 0), 5)).toBe("Clip 1");
    expect(rangeName(aLabel(), 5)).toBe("Whole mix");
  });

  it("never reaches past the last cut", () => {
    expect(coveredCuts(ranged(2, 9), 4)).toEqual([2, 3]);
    expect(coveredCuts(ranged(8, 9), 4)).toEqual([3, 3]);
  });

  it("is refused when it is written backwards or without ends", () => {
    const parse = (range: object) =>
      writtenLabelSchema.safeParse({ id: "a", text: "a", ...range }).success;
    expect(parse({ rangeKind: "span", fromCut: 2, toCut: 1 })).toBe(false);
    expect(parse({ rangeKind: "clip" })).toBe(false);
    expect(parse({ rangeKind: "clip", fromCut: 2 })).toBe(true);
  });

  it("spans the whole mix outside Pro", () => {
    const labels = [ranged(1, 2)];
    expect(labelsForTier(labels, "pro")).toBe(labels);
    expect(labelsForTier(labels, "standard")).toEqual([aLabel()]);
    expect(labelsForTier(labels, "free")).toEqual([aLabel()]);
  });
});

describe("deleting one of five cuts", () => {
  it.each([
    ["before the range", [2, 3], 0, [1, 2]],
    ["after the range", [1, 2], 4, [1, 2]],
    ["inside it", [1, 3], 2, [1, 2]],
    ["at its start", [1, 3], 1, [1, 2]],
    ["at its end", [1, 2], 2, [1, 1]],
    ["that is its only one", [2, 2], 2, [2, 2]],
    ["that is its only one, and the last", [4, 4], 4, [3, 3]],
  ])("%s", (_, [from, to], deleted, [newFrom, newTo]) => {
    expect(clampRanges([ranged(from, to)], deleted, 4)).toEqual([
      ranged(newFrom, newTo),
    ]);
  });

  it("keeps the label on just the clips that it had", () => {
    const cut = fc.nat(4);
    const property = fc.property(cut, cut, cut, (one, other, deleted) => {
      const covered = (label, clips) =>
        clips.slice(label.fromCut, label.toCut + 1);
      const [label, clips] = [ranged(one, other), [0, 1, 2, 3, 4]];
      const isKept = (clip: number) => clip !== deleted;
      const had = covered(label, clips).filter(isKept);
      const has = covered(
        clampRanges([label], deleted, 4)[0],
        clips.filter(isKept),
      );
      if (had.length > 0) expect(has).toEqual(had);
      else expect(has).toHaveLength(1);
    });
    fc.assert(property, SEEDED);
  });
});

describe("after re-planning, a range", () => {
  it("keeps its time when the cuts get shorter or longer", () => {
    const [slow, fast] = [cutsOf(2, 2, 2), cutsOf(1, 1, 1, 1, 1, 1)];
    expect(carryRanges([ranged(1, 1)], slow, fast)).toEqual([ranged(2, 3)]);
    expect(carryRanges([ranged(2, 3)], fast, slow)).toEqual([ranged(1, 1)]);
  });

  it("takes the cut around it when that is much longer", () => {
    const carried = carryRanges(
      [ranged(1, 1)],
      cutsOf(3, 0.5, 4.5),
      cutsOf(4, 4),
    );
    expect(carried).toEqual([ranged(0, 0)]);
  });

  it("ends up on the last cut of a mix that no longer reaches it", () => {
    const carried = carryRanges(
      [ranged(3, 3)],
      cutsOf(2, 2, 2, 2),
      cutsOf(1, 1),
    );
    expect(carried).toEqual([ranged(1, 1)]);
  });

  it("is always valid, still meets its old time, and is unchanged by the same cuts", () => {
    const property = fc.property(
      lengths,
      lengths,
      fc.nat(),
      fc.nat(),
      (a, b, i, j) => {
        const [before, after] = [cutsOf(...a), cutsOf(...b)];
        const label = ranged(i % a.length, j % a.length);
        expect(carryRanges([label], before, before)).toEqual([label]);
        const [{ fromCut, toCut }] = carryRanges([label], before, after);
        expect(fromCut).toBeLessThanOrEqual(toCut);
        expect(after[fromCut].startSec).toBeLessThan(
          before[label.toCut].endSec,
        );
        if (before[label.fromCut].startSec < after.at(-1).endSec)
          expect(after[toCut].endSec).toBeGreaterThan(
            before[label.fromCut].startSec,
          );
      },
    );
    fc.assert(property, SEEDED);
  });
});
