import { create } from "zustand";
import type { Size } from "@/mix/geometry";
import { labelsForTier } from "@/mix/labels/ranges";
import { withLabel } from "@/mix/labels/stack";
import { arrivalFrame } from "@/mix/labels/timing";
import type { Label } from "@/mix/schema/label";
import { currentTier } from "../entitlementStore";
import { useMixStore } from "../mixStore";
import { playback } from "../playbackStore";

interface LabelState {
  selectedId: string | null;
  /** The selected label shows at rest, until the playhead next moves. */
  isHeld: boolean;
  /** The label under the fingers. The mix gets it when they lift. */
  moving: Label | null;
  /** By label id: the size at scale 1, in shorter sides of the frame. */
  bounds: Record<string, Size>;
}

export const useLabelStore = create<LabelState>(() => ({
  selectedId: null,
  isHeld: false,
  moving: null,
  bounds: {},
}));

export const storedLabel = (id: string | null): Label | undefined =>
  useMixStore.getState().mix.labels.find((label) => label.id === id);

/** As they are drawn: within the tier's limits, and following the fingers. */
export function shownLabels(): Label[] {
  const { labels } = useMixStore.getState().mix;
  const { moving } = useLabelStore.getState();
  const current = moving ? withLabel(labels, moving) : labels;
  return labelsForTier(current, currentTier());
}

/** The label that shows whatever its animation and range. */
export const heldIdOf = (state: LabelState): string | null =>
  state.isHeld || state.moving ? state.selectedId : null;

export const selectLabel = (id: string | null): void =>
  useLabelStore.setState({ selectedId: id, isHeld: id !== null });

/** Selects a label and pauses on a frame: by default, where it has arrived. */
export function showLabel(id: string, frame?: number): void {
  const label = shownLabels().find((other) => other.id === id);
  const { cuts } = useMixStore.getState().mix;
  void playback.pause();
  void playback.seek(frame ?? (label ? arrivalFrame(label, cuts) : 0));
  selectLabel(id);
}
