import type { Size } from "@/mix/geometry";
import {
  distance,
  followFingers,
  followHandle,
  middleOf,
  snap,
  type Guides,
} from "@/mix/labels/gesture";
import { boxOf, type Placement, type Point } from "@/mix/labels/placement";
import { hitAt, type Hit, type Target } from "@/mix/labels/targets";
import { isInRange } from "@/mix/labels/timing";
import { tick } from "@/services/haptics/haptics";
import { useMixStore } from "../mixStore";
import { usePlaybackStore } from "../playbackStore";
import { closeCard, editLabel, placeByHand, useCardStore } from "./cardStore";
import { changeLabel, removeLabel } from "./edits";
import {
  heldIdOf,
  selectLabel,
  shownLabels,
  storedLabel,
  useLabelStore,
} from "./labelStore";

/** A touch that strays no further than this, in points, is a tap. */
const TAP_SLOP = 4;

export type Finger = Point & { id: number };

/** The labels that can be touched now. With the card open, only its own. */
function targetsOn(picture: Size): Target[] {
  const state = useLabelStore.getState();
  const { cuts } = useMixStore.getState().mix;
  const { frame } = usePlaybackStore.getState();
  const isTyping = useCardStore.getState().card !== null;
  return shownLabels().flatMap((label) => {
    const bounds = state.bounds[label.id];
    const isThere =
      label.id === heldIdOf(state) ||
      (!isTyping && isInRange(label, cuts, frame));
    return bounds && isThere
      ? { id: label.id, box: boxOf(label, bounds, picture) }
      : [];
  });
}

/** One gesture on the picture, from the first finger down to the last one up. */
export class LabelTouch {
  private readonly fingers = new Map<number, Point>();
  private readonly selectedBefore = useLabelStore.getState().selectedId;
  private hit: Hit | null = null;
  private isTap = true;
  /** Where label and fingers were when a finger last came or went. */
  private grip: { start: Placement; from: Point[] } | null = null;
  private unsnapped: Placement | null = null;
  private guides: Guides | null = null;

  constructor(
    private readonly picture: Size,
    private readonly onGuides: (guides: Guides | null) => void,
  ) {}

  press(fingers: Finger[]): void {
    for (const { id, x, y } of fingers) this.fingers.set(id, { x, y });
    if (this.fingers.size > 1) this.isTap = false;
    this.hit = this.findHit();
    const label = storedLabel(this.hit?.id ?? null);
    if (label && !this.unsnapped) {
      this.unsnapped = label;
      useLabelStore.setState({
        selectedId: label.id,
        isHeld: true,
        moving: label,
      });
    }
    this.regrip();
  }

  move(fingers: Finger[]): void {
    for (const { id, x, y } of fingers)
      if (this.fingers.has(id)) this.fingers.set(id, { x, y });
    if (!this.grip) return;
    const { start, from } = this.grip;
    const to = this.points();
    if (this.isTap && distance(from[0]!, to[0]!) <= TAP_SLOP) return;
    this.isTap = false;
    const usesHandle = this.hit?.part === "resize";
    this.unsnapped = usesHandle
      ? followHandle(start, from[0]!, to[0]!, this.picture)
      : followFingers(start, from, to, this.picture);
    const freedom = { moves: !usesHandle, turns: usesHandle || to.length > 1 };
    const { placement, guides } = snap(this.unsnapped, this.picture, freedom);
    useLabelStore.setState(({ moving }) => ({
      moving: moving && { ...moving, ...placement },
    }));
    this.showGuides(guides);
  }

  lift(fingers: Finger[]): void {
    for (const { id } of fingers) this.fingers.delete(id);
    // The finger that stays must not undo a snap to a right angle.
    this.unsnapped = useLabelStore.getState().moving;
    this.regrip();
  }

  end(): void {
    const { moving } = useLabelStore.getState();
    const isTyping = useCardStore.getState().card !== null;
    if (moving && this.guides) {
      if (isTyping) placeByHand(moving);
      else changeLabel(moving.id, moving);
    }
    useLabelStore.setState({ moving: null });
    this.onGuides(null);
    if (this.isTap && isTyping && !this.hit) closeCard();
    else if (this.isTap && !isTyping) this.tap();
  }

  private tap(): void {
    if (!this.hit) return selectLabel(null);
    const { id, part } = this.hit;
    if (part === "remove") removeLabel(id);
    else if (part !== "resize" && id === this.selectedBefore) editLabel(id);
  }

  private points(): Point[] {
    return [...this.fingers.values()].slice(0, 2);
  }

  /** A pinch needs no aim: it takes the selected label, or one between the fingers. */
  private findHit(): Hit | null {
    if (this.hit) return { id: this.hit.id, part: "body" };
    const points = this.points();
    const targets = targetsOn(this.picture);
    const hasHandles = points.length === 1 && !useCardStore.getState().card;
    const selected = targets.find(({ id }) => id === this.selectedBefore);
    if (selected && points.length > 1) return { id: selected.id, part: "body" };
    const handledId = hasHandles ? this.selectedBefore : null;
    const hits = [middleOf(points), ...points].map((point) =>
      hitAt(point, targets, handledId, this.picture),
    );
    return hits.find(Boolean) ?? null;
  }

  private regrip(): void {
    const from = this.points();
    const start = from.length > 0 && this.unsnapped;
    this.grip = start ? { start, from } : null;
  }

  /** Ticks when the drag starts, and whenever the label meets a guide. */
  private showGuides(guides: Guides): void {
    const before = this.guides;
    const keys = Object.keys(guides) as (keyof Guides)[];
    if (before && keys.every((key) => guides[key] === before[key])) return;
    if (!before || keys.some((key) => guides[key] && !before[key])) tick();
    this.guides = guides;
    this.onGuides(guides);
  }
}
