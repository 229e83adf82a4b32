import { aspectOf } from "../geometry";
import type { Scene } from "../scene";
import type { Label } from "../schema/label";
import { FPS, toFrame } from "../time";
import { coveredCuts, type CutTimes, type LabelRange } from "./ranges";

/** How far a slide travels, in shorter sides of the frame. */
const SLIDE_LENGTH = 0.45;
const TRAVEL = {
  left: [-1, 0],
  right: [1, 0],
  up: [0, -1],
  down: [0, 1],
} as const;
const PULSE_GROWTH = 0.1;
const PULSE_FRAMES = 8;

/** `end` is not included. */
export interface FrameSpan {
  start: number;
  end: number;
}

/** Where a label is in one frame, relative to its stored size. */
export interface Pose {
  x: number;
  y: number;
  growth: number;
  opacity: number;
}

export function spanOf(range: LabelRange, cuts: CutTimes[]): FrameSpan {
  const [from, to] = coveredCuts(range, cuts.length);
  return {
    start: toFrame(cuts[from]?.startSec ?? 0),
    end: toFrame(cuts[to]?.endSec ?? 0),
  };
}

export function isInRange(
  range: LabelRange,
  cuts: CutTimes[],
  frame: number,
): boolean {
  const { start, end } = spanOf(range, cuts);
  return frame >= start && frame < end;
}

/** Shortened so that the label is fully there on at least one frame. */
export function entranceFrames(
  label: Label,
  { start, end }: FrameSpan,
): number {
  if (label.entrance === "none") return 0;
  const room = Math.max(0, end - start - 1) / (label.leaves ? 2 : 1);
  return Math.min(
    Math.round((label.entranceMs / 1000) * FPS),
    Math.floor(room),
  );
}

/** The first frame on which the label has fully arrived. */
export function arrivalFrame(label: Label, cuts: CutTimes[]): number {
  const span = spanOf(label, cuts);
  return span.start + entranceFrames(label, span);
}

/** From 0, not yet there, to 1, at rest. */
function presence(label: Label, span: FrameSpan, frame: number): number {
  const length = entranceFrames(label, span);
  const untilGone = label.leaves ? span.end - 1 - frame : Infinity;
  const progress = Math.min(frame - span.start, untilGone);
  return progress >= length ? 1 : progress / length;
}

/** 1 on a beat's frame, dying away to 0 before the next. */
function pulse(beats: number[], frame: number): number {
  const beat = beats.findLast((time) => toFrame(time) <= frame);
  if (beat === undefined) return 0;
  return Math.max(0, 1 - (frame - toFrame(beat)) / PULSE_FRAMES) ** 2;
}

export const restingPose = ({ x, y }: Label): Pose => ({
  x,
  y,
  growth: 1,
  opacity: 1,
});

/** null outside the label's range, and so throughout the outro. */
export function poseAt(label: Label, scene: Scene, frame: number): Pose | null {
  if (!isInRange(label, scene.cuts, frame)) return null;
  const there = presence(label, spanOf(label, scene.cuts), frame);
  const growth = label.pulses
    ? 1 + PULSE_GROWTH * pulse(scene.beats, frame)
    : 1;
  if (label.entrance !== "slide")
    return { ...restingPose(label), growth, opacity: 1 - (1 - there) ** 2 };

  const aspect = aspectOf(scene.settings.format);
  const [across, down] = TRAVEL[label.slideDir ?? "up"];
  const toGo = SLIDE_LENGTH * (1 - there) ** 3;
  return {
    x: label.x - across * toGo * Math.min(1, 1 / aspect),
    y: label.y - down * toGo * Math.min(1, aspect),
    growth,
    opacity: Math.min(1, there * 4),
  };
}
