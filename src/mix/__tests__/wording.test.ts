import { expect, test } from "vitest";
import { exportFileName, sizeText } from "../wording";

test.each([
  ["Summer 🎉", "Summer 🎉.mp4"],
  ['../../a/b: "c"?', "a b c.mp4"],
  ["...", "Mix.mp4"],
  ["🎉".repeat(80), `${"🎉".repeat(50)}.mp4`],
])("the project %j is exported as %j", (name, fileName) => {
  expect(exportFileName(name)).toBe(fileName);
});

test("sizes read as people say them", () => {
  expect([0, 2_440_000, 31_000_000, 2.5e9].map(sizeText)).toEqual([
    "0.0 MB",
    "2.4 MB",
    "31 MB",
    "2.5 GB",
  ]);
});
