import { expect, test } from "vitest";
import { TRANSITIONS } from "../catalog/transitions";
import { tierBreach } from "../tierBreach";

const PRO = TRANSITIONS.find(({ proOnly }) => proOnly)!.id;

const scene = ({
  endSec = 20,
  videos = 8,
  photos = 20,
  ownTransitionId = null,
}) => ({
  cuts: [{ endSec, transitionId: "fade", ownTransitionId }],
  media: [
    ...Array(videos).fill({ kind: "video" }),
    ...Array(photos).fill({ kind: "photo" }),
  ],
});

test.each([
  [{}, null],
  [{ endSec: 20.1 }, "lasts over 20 seconds"],
  [{ videos: 9 }, "has over 8 videos"],
  [{ photos: 21 }, "has over 20 photos"],
  [{ ownTransitionId: PRO }, "has a Pro transition"],
])("at the free limits but for %j, the breach is %j", (change, breach) => {
  expect(tierBreach(scene(change), "free")).toBe(breach);
  expect(tierBreach(scene(change), "pro")).toBeNull();
});
