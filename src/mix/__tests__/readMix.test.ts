import { readFileSync } from "node:fs";
import fc from "fast-check";
import { expect, test } from "vitest";
import { describeFrame } from "../frame/describeFrame";
import { readMix } from "../readMix";
import { sceneOf } from "../scene";
import { toFrame } from "../time";

/** Saved by the first release. It must open for ever, so never edit it. */
const VERSION_1 = readFileSync(
  new URL("version1.json", import.meta.url),
  "utf8",
);

test("a project of version 1 opens with nothing lost, and can be drawn", () => {
  const mix = readMix(VERSION_1);
  expect(mix).toMatchObject(JSON.parse(VERSION_1));
  const frame = describeFrame(
    sceneOf(mix, "pro")!,
    toFrame(mix.cuts[1]!.startSec),
  );
  expect(frame.transition?.id).toBe("doorway");
});

test("a file cut off anywhere is called damaged", () => {
  const lengths = fc.nat({ max: VERSION_1.trimEnd().length - 1 });
  fc.assert(
    fc.property(lengths, (length) => {
      expect(() => readMix(VERSION_1.slice(0, length))).toThrow(/damaged/);
    }),
    { seed: 1 },
  );
});

test("a draft may hold the cuts of an item that was unpicked", () => {
  const mix = readMix(VERSION_1);
  const draft = {
    ...mix,
    media: [],
    project: { ...mix.project, status: "draft" },
  };
  expect(readMix(JSON.stringify(draft))).toEqual(draft);
});
