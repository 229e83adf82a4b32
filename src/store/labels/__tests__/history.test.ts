import { beforeEach, expect, it, vi } from "vitest";
import { aLabel, cutsOf } from "@/mix/labels/__tests__/samples";
import { carryRanges, rangeBetween } from "@/mix/labels/ranges";
import { blankMix, useMixStore } from "../../mixStore";
import {
  addLabel,
  closeCard,
  editLabel,
  restyle,
  typeText,
} from "../cardStore";
import { changeLabel, duplicateLabel } from "../edits";
import { clearHistory, redo, undo } from "../history";
import { LabelTouch } from "../touch";
import { useLabelStore } from "../labelStore";

const { tick } = vi.hoisted(() => ({ tick: vi.fn() }));
vi.mock("@/services/haptics/haptics", () => ({ tick }));
vi.mock("@react-native-async-storage/async-storage", () => ({
  default: { getItem: () => null, setItem: () => {} },
}));
vi.mock("../../playbackStore", () => ({
  playback: { pause: () => {}, seek: () => {} },
  usePlaybackStore: { getState: () => ({ frame: 0 }) },
}));

const labels = () => useMixStore.getState().mix.labels;

beforeEach(() => {
  const mix = { ...blankMix({}), cuts: cutsOf(2, 2, 2), labels: [aLabel()] };
  useMixStore.getState().open(mix);
  useLabelStore.setState({
    selectedId: null,
    bounds: { a: { width: 0.4, height: 0.1 } },
  });
  clearHistory();
});

it("keeps what is typed in the mix before the card has closed", () => {
  addLabel("Text");
  typeText("Draft");
  expect(labels().at(-1).text).toBe("Draft");
  closeCard();
});

it("makes one step of a visit to the card, and keeps the label's place in the stack", () => {
  duplicateLabel("a");
  const before = labels();
  editLabel("a");
  typeText("");
  typeText("Again");
  restyle({ fontId: "comic" });
  closeCard();
  expect(labels().map(({ text }) => text)).toEqual(["Again", "Hello"]);
  undo();
  expect(labels()).toEqual(before);
});

it("makes no step of a change that changes nothing", () => {
  changeLabel("a", { pulses: true });
  changeLabel("a", { pulses: true });
  undo();
  expect(labels()).toEqual([aLabel()]);
});

it("undoes to the same time in the mix after re-planning", () => {
  changeLabel("a", rangeBetween(1, 1));
  changeLabel("a", rangeBetween(2, 2));
  const cuts = cutsOf(1, 1, 1, 1, 1, 1);
  useMixStore
    .getState()
    .edit((mix) => ({ cuts, labels: carryRanges(mix.labels, mix.cuts, cuts) }));
  undo();
  expect(labels()).toEqual([aLabel(rangeBetween(2, 3))]);
  redo();
  expect(labels()).toEqual([aLabel(rangeBetween(4, 5))]);
});

it("makes one step of a drag that turns into a pinch, and ticks at its start and at a guide", () => {
  const touch = new LabelTouch({ width: 200, height: 400 }, () => {});
  touch.press([{ id: 0, x: 100, y: 200 }]);
  touch.move([{ id: 0, x: 140, y: 100 }]);
  touch.move([{ id: 0, x: 120, y: 100 }]);
  expect(tick).toHaveBeenCalledTimes(1);
  touch.press([{ id: 1, x: 160, y: 100 }]);
  touch.move([
    { id: 0, x: 140, y: 60 },
    { id: 1, x: 142, y: 140 },
  ]);
  expect(tick).toHaveBeenCalledTimes(2);
  touch.lift([{ id: 0, x: 140, y: 60 }]);
  touch.move([{ id: 1, x: 142, y: 180 }]);
  expect(labels()).toEqual([aLabel()]);
  touch.end();
  expect(labels()).toMatchObject([
    { y: expect.closeTo(0.35), scale: expect.closeTo(2), rotation: 90 },
  ]);
  undo();
  expect(labels()).toEqual([aLabel()]);
});
