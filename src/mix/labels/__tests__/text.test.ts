import fc from "fast-check";
import { expect, it } from "vitest";
import { labelSchema } from "../../schema/label";
import { contrast, inksOf, SWATCHES } from "../inks";
import { restacked, withLabel } from "../stack";
import {
  charactersOf,
  isBlank,
  isOnlyEmoji,
  isWithinLimit,
  limitEdit,
  MAX_CHARACTERS,
} from "../text";
import { aLabel } from "./samples";

const FAMILY = "👨‍👩‍👧‍👦";

it("counts families, skin tones, flags, keycaps and accents as one character", () => {
  const whole = [FAMILY, "👍🏽", "🇧🇷", "1️⃣", "❤️", "e\u0301", "कि"];
  expect(charactersOf(whole.join(""))).toEqual(whole);
});

it("takes the limit in families, and not one more", () => {
  const full = FAMILY.repeat(MAX_CHARACTERS);
  expect(limitEdit("", full + FAMILY)).toBe(full);
  expect(labelSchema.safeParse({ ...aLabel(), text: full }).success).toBe(true);
  expect(labelSchema.safeParse({ ...aLabel(), text: `${full}a` }).success).toBe(
    false,
  );
});

it("cuts what was pasted into the middle, not the end of the label", () => {
  const text = limitEdit("Start end", `Start ${"x".repeat(500)} end`);
  expect(text).toMatch(/^Start x+ end$/);
  expect(text).toHaveLength(MAX_CHARACTERS);
});

it("refuses an endless stack of accents", () => {
  expect(limitEdit("e", `e${"\u0301".repeat(5000)}`)).toBe("e");
});

it("keeps any edit within the limit", () => {
  const text = (maxLength: number) =>
    fc.string({ unit: "grapheme", maxLength, size: "max" });
  const property = fc.property(
    text(100),
    text(300),
    text(100),
    (head, added, tail) =>
      isWithinLimit(limitEdit(head + tail, head + added + tail)),
  );
  fc.assert(property, { seed: 7 });
});

it("tells emoji from text, and text from nothing", () => {
  expect(["🎉", `${FAMILY} 🇧🇷`, "1️⃣", "❤️"].every(isOnlyEmoji)).toBe(true);
  expect(["", "2027", "#", "©", "Hi 🎉"].some(isOnlyEmoji)).toBe(false);
  expect(["", " \n\t", "\u200b"].every(isBlank)).toBe(true);
});

it("gives every colour readable letters on a backing or in an outline", () => {
  const anyColour = fc
    .nat(0xffffff)
    .map((rgb) => `#${rgb.toString(16).padStart(6, "0")}`);
  const colours = fc.oneof(
    anyColour,
    fc.constantFrom(...SWATCHES.map(({ colour }) => colour)),
  );
  const property = fc.property(
    colours,
    fc.constantFrom("backing", "outline"),
    (colour, finish) => {
      const { letters, around } = inksOf({ colour, finish });
      return contrast(letters, around) >= 4.5;
    },
  );
  fc.assert(property, { seed: 7 });
});

it("adds in front, edits in place, drops a blank label and restacks", () => {
  const [a, b] = [aLabel(), aLabel({ id: "b" })];
  const edited = { ...a, text: "Bye" };
  expect(withLabel([a], b)).toEqual([a, b]);
  expect(withLabel([a, b], edited)).toEqual([edited, b]);
  expect(withLabel([a], { ...b, text: " " })).toEqual([a]);
  expect(restacked([a, b], "a", 1)).toEqual([b, a]);
  expect(restacked([a, b], "a", -1)).toEqual([a, b]);
});
