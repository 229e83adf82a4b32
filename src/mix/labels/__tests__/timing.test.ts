import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { rangeBetween } from "../ranges";
import { arrivalFrame, poseAt, restingPose } from "../timing";
import { aLabel, cutsOf, sceneWith } from "./samples";

const scene = sceneWith(cutsOf(1, 2, 2, 1), { beats: [0, 0.5, 1] });
const frames = (count: number) => [...Array(count).keys()];

describe("a label", () => {
  it("shows on exactly the frames of its cuts", () => {
    const label = aLabel(rangeBetween(1, 2));
    const shown = frames(180).filter((frame) => poseAt(label, scene, frame));
    expect([shown[0], shown.at(-1), shown.length]).toEqual([30, 149, 120]);
  });

  it("is not in the outro", () => {
    expect(poseAt(aLabel(), scene, 179)).not.toBeNull();
    expect(poseAt(aLabel(), scene, 180)).toBeNull();
  });

  it("neither leaves nor pulses unless asked to", () => {
    const label = aLabel({ entrance: "fade", entranceMs: 100 });
    for (const frame of frames(180).slice(3))
      expect(poseAt(label, scene, frame)).toEqual(restingPose(label));
  });
});

describe("an entrance", () => {
  it("fades in once, eased, from the start of the range", () => {
    const label = aLabel({
      entrance: "fade",
      entranceMs: 1000,
      ...rangeBetween(1, 2),
    });
    const opacity = (frame: number) => poseAt(label, scene, frame).opacity;
    expect(opacity(30)).toBe(0);
    expect(opacity(45)).toBeGreaterThan(0.6);
    expect(opacity(59)).toBeLessThan(1);
    expect([opacity(60), opacity(90), opacity(149)]).toEqual([1, 1, 1]);
  });

  it.each([
    ["left", -1, 0],
    ["right", 1, 0],
    ["up", 0, -1],
    ["down", 0, 1],
  ] as const)("that slides %s travels that way", (slideDir, across, down) => {
    const label = aLabel({ entrance: "slide", slideDir });
    const [early, late] = [2, 10].map((frame) => poseAt(label, scene, frame));
    expect([Math.sign(late.x - early.x), Math.sign(late.y - early.y)]).toEqual([
      across,
      down,
    ]);
  });

  it("is played backwards to leave", () => {
    const label = aLabel({ entrance: "slide", slideDir: "left", leaves: true });
    for (const frame of frames(90))
      expect(poseAt(label, scene, 179 - frame)).toEqual(
        poseAt(label, scene, frame),
      );
  });

  it("is shortened so that the label always arrives", () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 200 }),
      fc.integer({ min: 100, max: 2000 }),
      fc.constantFrom("fade", "slide"),
      fc.boolean(),
      (length, entranceMs, entrance, leaves) => {
        const short = sceneWith(cutsOf(1, length / 30, 1));
        const label = Object.freeze(
          aLabel({ entrance, entranceMs, leaves, ...rangeBetween(1, 1) }),
        );
        expect(poseAt(label, short, arrivalFrame(label, short.cuts))).toEqual(
          restingPose(label),
        );
      },
    );
    fc.assert(property, { seed: 7 });
  });
});

it("a pulse is largest on the beat's frame and has died before the next", () => {
  const growth = (frame: number) =>
    poseAt(aLabel({ pulses: true }), scene, frame).growth;
  expect(growth(14)).toBe(1);
  expect(growth(15)).toBeCloseTo(1.1);
  expect(growth(17)).toBeLessThan(growth(16));
});
