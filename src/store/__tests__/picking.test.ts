import fc from "fast-check";
import { beforeEach, expect, test, vi } from "vitest";
import { Fault } from "@/mix/fault";
import { importMedia } from "@/services/importMedia";
import { startNewMix } from "../drafts";
import { currentTier } from "../entitlementStore";
import { useMixStore } from "../mixStore";
import { pick, unpick, usePickingStore } from "../picking";
import { useUpgradeStore } from "../upgradeStore";

vi.mock("@/services/importMedia", () => ({ importMedia: vi.fn() }));
vi.mock("../entitlementStore", () => ({ currentTier: vi.fn() }));
vi.mock("@react-native-async-storage/async-storage", () => ({
  default: { getItem: async () => null },
}));

const asset = (id, kind = "video") => ({
  id: `${id}`,
  kind,
  fileName: `${id}.mp4`,
  durationSec: 4,
});
const facts = ({ kind }) => ({
  kind,
  fileUri: "file",
  durationSec: 4,
  width: 16,
  height: 9,
  isHdr: false,
});
const media = () => useMixStore.getState().mix.media;
const pickedIds = () => media().map((item) => item.assetId);
const pickMany = (count, kind) =>
  Promise.all(Array.from({ length: count }, (_, id) => pick(asset(id, kind))));

/** Lasts until it is cancelled, like a download without a connection. */
const endless = (_asset, _id, { signal }) =>
  new Promise((_, reject) => signal.addEventListener("abort", reject));

beforeEach(() => {
  startNewMix();
  useUpgradeStore.setState({ reason: null });
  vi.mocked(currentTier).mockReturnValue("free");
  vi.mocked(importMedia)
    .mockReset()
    .mockImplementation(async (picked) => facts(picked));
});

test("any burst of taps leaves each asset once, in order and within the limit", async () => {
  const taps = fc.array(fc.tuple(fc.nat(11), fc.nat(4), fc.boolean()), {
    maxLength: 50,
    size: "max",
  });
  await fc.assert(
    fc.asyncProperty(taps, async (burst) => {
      startNewMix();
      let expected = [];
      const picking = [];
      for (const [id, action, waits] of burst) {
        if (action === 0) {
          unpick(`${id}`);
          expected = expected.filter((other) => other !== `${id}`);
        } else {
          picking.push(pick(asset(id)));
          expected = [...new Set([...expected, `${id}`])].slice(0, 8);
        }
        if (waits) await Promise.all(picking);
      }
      await Promise.all(picking);
      expect(pickedIds()).toEqual(expected);
      expect(media().map((item) => item.orderIndex)).toEqual([
        ...expected.keys(),
      ]);
    }),
    { seed: 1 },
  );
});

test("the 21st photo on Free offers an upgrade", async () => {
  await pickMany(21, "photo");
  expect(media()).toHaveLength(20);
  expect(useUpgradeStore.getState().reason).toMatch(/20 photos/);
});

test("the 121st photo is refused without an offer, since no tier holds more", async () => {
  vi.mocked(currentTier).mockReturnValue("standard");
  await pickMany(121, "photo");
  expect(media()).toHaveLength(120);
  expect(useUpgradeStore.getState().reason).toBeNull();
  expect(usePickingStore.getState().refusals).toEqual([
    "A Standard mix holds up to 120 photos.",
  ]);
});

test("a refused clip is named, and those after it go on", async () => {
  vi.mocked(importMedia).mockRejectedValueOnce(
    new Fault("damaged", "It is damaged."),
  );
  await pickMany(3);
  expect(pickedIds()).toEqual(["1", "2"]);
  expect(usePickingStore.getState().refusals).toEqual([
    "0.mp4: It is damaged.",
  ]);
});

test.each([
  ["unpicking", () => unpick("0"), ["1"]],
  ["a new mix", () => startNewMix(), []],
])("%s cancels a download in silence", async (_, interrupt, left) => {
  vi.mocked(importMedia).mockImplementationOnce(endless);
  const picking = pickMany(2);
  await vi.waitFor(() => expect(importMedia).toHaveBeenCalled());
  interrupt();
  await picking;
  expect(pickedIds()).toEqual(left);
  expect(usePickingStore.getState()).toMatchObject({
    pending: [],
    refusals: [],
  });
});
