import { temporal } from "zundo";
import { createStore, useStore } from "zustand";
import { carryRanges } from "@/mix/labels/ranges";
import type { Mix } from "@/mix/schema/mix";
import { useMixStore } from "../mixStore";
import { selectLabel, showLabel } from "./labelStore";

/** Holds the cuts too, so that a step undone after a shuffle keeps its time. */
export type Snapshot = Pick<Mix, "labels" | "cuts">;

const history = createStore<Snapshot>()(
  temporal((): Snapshot => ({ labels: [], cuts: [] }), { limit: 200 }),
);

export function snapshot(): Snapshot {
  const { labels, cuts } = useMixStore.getState().mix;
  return { labels, cuts };
}

/** The mix also changes in ways that are not steps, such as by re-planning. */
function standAt(present: Snapshot): void {
  const { pause, resume } = history.temporal.getState();
  pause();
  history.setState(present);
  resume();
}

const isSame = (one: unknown, other: unknown): boolean =>
  JSON.stringify(one) === JSON.stringify(other);

/** Makes one step of all that has happened to the labels since `before`. */
export function recordStep(before: Snapshot): void {
  if (isSame(before.labels, snapshot().labels)) return;
  standAt(before);
  history.setState(snapshot());
}

function travel(way: "undo" | "redo"): void {
  const present = snapshot();
  standAt(present);
  history.temporal.getState()[way]();
  const then = history.getState();
  const labels = carryRanges(then.labels, then.cuts, present.cuts);
  useMixStore.getState().edit(() => ({ labels }));

  const changed = labels.find(
    (label) => !present.labels.some((other) => isSame(label, other)),
  );
  if (changed) showLabel(changed.id);
  else if (labels.length < present.labels.length) selectLabel(null);
}

export const undo = (): void => travel("undo");
export const redo = (): void => travel("redo");
export const clearHistory = (): void => history.temporal.getState().clear();

export const useHasSteps = (way: "pastStates" | "futureStates"): boolean =>
  useStore(history.temporal, (state) => state[way].length > 0);
