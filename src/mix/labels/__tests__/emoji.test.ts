import records from "emojibase-data/en/data.json";
import { expect, it } from "vitest";
import { offeredEmoji, recentEmoji, searchEmoji } from "../emoji";
import { charactersOf, isOnlyEmoji } from "../text";

const all = offeredEmoji(records, 17, 0);
const found = (query: string, from = all) =>
  searchEmoji(from, query).map(({ emoji }) => emoji);

it("offers only whole emoji, in every skin tone", () => {
  for (const tone of [0, 1, 5]) {
    const offered = offeredEmoji(records, 17, tone).map(({ emoji }) => emoji);
    expect(offered.length).toBeGreaterThan(1800);
    expect(
      offered.filter(
        (one) => !isOnlyEmoji(one) || charactersOf(one).length > 1,
      ),
    ).toEqual([]);
  }
});

it("leaves out what an older font cannot draw", () => {
  expect(found("melting")).toContain("🫠");
  expect(found("melting", offeredEmoji(records, 13, 0))).not.toContain("🫠");
});

it("puts the skin tone on those that take one", () => {
  const medium = offeredEmoji(records, 17, 3);
  expect(found("thumbs up", medium)[0]).toBe("👍🏽");
  expect(found("pizza", medium)[0]).toBe("🍕");
});

it("lists the recent ones first, in their own tone, and then popular ones", () => {
  const recent = recentEmoji(all, ["👍🏽", "🎉"]);
  expect(recent[0]).toEqual({ emoji: "👍🏽", name: "thumbs up" });
  expect(recent.filter(({ emoji }) => emoji === "🎉")).toEqual([recent[1]]);
  expect(recent.length).toBeGreaterThan(30);
});

it("searches names and keywords, whatever the case or accents", () => {
  expect(found("Fire")[0]).toBe("🔥");
  expect(found("tada")).toContain("🎉");
  expect(found("braz")).toContain("🇧🇷");
  expect(found("pinata")).toEqual(["🪅"]);
  expect(found("zzzqq")).toEqual([]);
});
