import fc from "fast-check";
import { expect, it } from "vitest";
import { charactersOf } from "@/mix/labels/text";
import { directionOf, wrap } from "../wrap";

const within = (most: number, text: string) =>
  wrap(text, (line) => charactersOf(line).length <= most);

it("breaks at spaces and after hyphens, and keeps punctuation with its word", () => {
  expect(within(10, "Summer in Lisbon, the well-known way!")).toEqual([
    "Summer in",
    "Lisbon,",
    "the well-",
    "known way!",
  ]);
  expect(within(9, "On y va (ça) ?")).toEqual(["On y va", "(ça) ?"]);
});

it("breaks a word only when it is longer than a line", () => {
  expect(within(5, "a abcde")).toEqual(["a", "abcde"]);
  expect(within(5, "abcdefghijkl")).toEqual(["abcde", "fghij", "kl"]);
});

it("wraps Japanese without starting a line on a full stop or a small kana", () => {
  const text =
    "今日はとても天気が良いので、友達と一緒に海まで歩いてちょっと写真を撮りました。";
  for (const most of [6, 7, 8, 9, 10, 11]) {
    const lines = within(most, text);
    expect(lines.join("")).toBe(text);
    expect(lines.filter((line) => /^[、。ょっ]/.test(line))).toEqual([]);
  }
});

it("wraps Thai between its words", () => {
  expect(within(6, "วันนี้อากาศดีมาก")).toEqual(["วันนี้", "อากาศดี", "มาก"]);
});

it("never parts an emoji or a Devanagari syllable", () => {
  const whole = ["👨‍👩‍👧‍👦", "👍🏽", "🇧🇷", "🇵🇹", "1️⃣", "❤️", "कि", "ता"];
  expect(within(1, whole.join(""))).toEqual(whole);
});

it("loses nothing but spaces, and overfills no line", () => {
  const texts = fc.array(
    fc.constantFrom("a", "word", " ", "-", "!", "(", "日本", "🎉", "مرحبا"),
  );
  const property = fc.property(
    texts,
    fc.integer({ min: 1, max: 12 }),
    (pieces, most) => {
      const lines = within(most, pieces.join(""));
      expect(lines.join("").replaceAll(" ", "")).toBe(
        pieces.join("").replaceAll(" ", ""),
      );
      expect(lines.filter((line) => charactersOf(line).length > most)).toEqual(
        [],
      );
    },
  );
  fc.assert(property, { seed: 7 });
});

it("takes a paragraph's direction from its first letter", () => {
  expect(["مرحبا 2027 Paris!", "🎉 2027 שלום"].map(directionOf)).toEqual([
    "rtl",
    "rtl",
  ]);
  expect(["Paris مرحبا", "2027"].map(directionOf)).toEqual(["ltr", "ltr"]);
});
