import { nanoid } from "nanoid/non-secure";
import { outputSize, type Size } from "@/mix/geometry";
import { nudged, type Nudge } from "@/mix/labels/gesture";
import { boxOf, freeSpot, type Box } from "@/mix/labels/placement";
import { WHOLE_MIX } from "@/mix/labels/ranges";
import { restacked, withLabel } from "@/mix/labels/stack";
import { isInRange } from "@/mix/labels/timing";
import type { Label } from "@/mix/schema/label";
import { useMixStore } from "../mixStore";
import { usePlaybackStore } from "../playbackStore";
import { recordStep, snapshot } from "./history";
import {
  selectLabel,
  showLabel,
  shownLabels,
  storedLabel,
  useLabelStore,
} from "./labelStore";

/** Stands in until the engine has measured a label. */
const USUAL_BOUNDS: Size = { width: 0.6, height: 0.12 };

function asOneStep(change: (labels: Label[]) => Label[]): void {
  const before = snapshot();
  useMixStore.getState().edit(({ labels }) => ({ labels: change(labels) }));
  recordStep(before);
}

export function changeLabel(id: string, change: Partial<Label>): void {
  const label = storedLabel(id);
  if (label) asOneStep((all) => withLabel(all, { ...label, ...change }));
}

/** Pauses with the label in view, moving the playhead only if it has to. */
export function attendTo(id: string): void {
  const label = shownLabels().find((other) => other.id === id);
  const { frame } = usePlaybackStore.getState();
  const { cuts } = useMixStore.getState().mix;
  const isHere = isInRange(label ?? WHOLE_MIX, cuts, frame);
  showLabel(id, isHere ? frame : undefined);
}

export function nudgeLabel(id: string, nudge: Nudge): void {
  const label = storedLabel(id);
  if (!label) return;
  changeLabel(id, nudged(label, nudge));
  attendTo(id);
}

/** The label where it is, if that is clear of the others, or else nearby. */
export function placedApart(label: Label, measuredId = label.id): Label {
  const { project, labels } = useMixStore.getState().mix;
  const { bounds } = useLabelStore.getState();
  const picture = outputSize(project.format, project.resolution);
  const box = (one: Label, id = one.id): Box =>
    boxOf(one, bounds[id] ?? USUAL_BOUNDS, picture);
  const others = labels
    .filter(({ id }) => id !== label.id)
    .map((one) => box(one));
  return { ...label, ...freeSpot(box(label, measuredId), others, picture) };
}

export function duplicateLabel(id: string): void {
  const label = storedLabel(id);
  if (!label) return;
  const copy = placedApart({ ...label, id: nanoid() }, id);
  asOneStep((all) => withLabel(all, copy));
  attendTo(copy.id);
}

export const restackLabel = (id: string, way: 1 | -1): void =>
  asOneStep((all) => restacked(all, id, way));

export function removeLabel(id: string): void {
  asOneStep((all) => all.filter((label) => label.id !== id));
  selectLabel(null);
}
