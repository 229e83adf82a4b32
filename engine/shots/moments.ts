import { clamp } from "@/mix/math";
import { average } from "@/mix/plan/lists";
import type { Moment } from "@/mix/schema/survey";
import type { Reading } from "./reading";
import { followSubject, type Place } from "./subject";

/** How the stored picture is shown: turned clockwise, then mirrored. */
export interface Orientation {
  rotation: 0 | 90 | 180 | 270;
  isFlipped: boolean;
}

/** A change of the camera's speed, in longer sides a second, that looks shaken. */
const JOLT = 0.8;
/** The share of the picture in motion, and the camera speed, that feel lively. */
const [LIVELY_SHARE, LIVELY_PAN] = [0.06, 0.6];
/** An edit changes this much more than the readings on either side of it. */
const EDIT_JUMP = 0.05;

/** Turns a clip's stretches, each in order of time, into its moments. */
export function momentsOf(
  stretches: Reading[][],
  orientation: Orientation,
): Moment[] {
  const levels = stretches.flat().map(({ sharpness }) => sharpness);
  const usualSharpness = levels.sort((a, b) => a - b)[
    Math.floor(levels.length * 0.8)
  ]!;
  return stretches
    .flatMap((stretch) =>
      splitAtEdits(stretch).flatMap((shot, shotIndex) => {
        const [xs, ys] = [followSubject(shot, "x"), followSubject(shot, "y")];
        return shot.map((reading, i) => ({
          t: reading.t,
          quality:
            qualityAt(shot, i, usualSharpness) *
            inView(xs[i]!) *
            inView(ys[i]!),
          liveliness: livelinessAt(shot, i, xs[i]!.certainty),
          ...upright(xs[i]!.at, ys[i]!.at, orientation),
          certainty: (xs[i]!.certainty + ys[i]!.certainty) / 2,
          opensShot: i === 0 && shotIndex > 0,
        }));
      }),
    )
    .sort((a, b) => a.t - b.t);
}

/** Whether the picture is of any use, judged without the rest of its clip. */
export const isWatchable = ({ exposure, sharpness }: Reading): boolean =>
  exposure > 0.2 && sharpness > 0.15;

/** Each shot's first reading loses its change, which belongs to no shot. */
function splitAtEdits(stretch: Reading[]): Reading[][] {
  const upheaval = (index: number): number => {
    const change = stretch[index]?.change;
    return change ? change.moved + change.recoloured : 0;
  };
  const shots: Reading[][] = [];
  stretch.forEach((reading, i) => {
    const around = Math.max(upheaval(i - 1), upheaval(i + 1));
    const isEdit =
      upheaval(i) > 1.8 * around + EDIT_JUMP ||
      (reading.change?.recoloured ?? 1) > 0.3;
    if (i === 0 || isEdit) shots.push([{ ...reading, change: undefined }]);
    else shots.at(-1)!.push(reading);
  });
  return shots;
}

function qualityAt(
  shot: Reading[],
  index: number,
  usualSharpness: number,
): number {
  const { exposure, sharpness, change } = shot[index]!;
  const next = shot[index + 1]?.change;
  const jolt =
    change && next
      ? Math.hypot(next.pan.x - change.pan.x, next.pan.y - change.pan.y)
      : 0;
  // Soft light or fog is no flaw if the whole clip has it.
  const focus = clamp((sharpness + 0.05) / (0.8 * usualSharpness + 0.05), 0, 1);
  const steadiness = 1 - 0.6 * clamp(jolt / JOLT, 0, 1) ** 2;
  return exposure * (0.1 + 0.9 * focus) * steadiness;
}

/** A subject at the very edge of the picture is likely to be cut off. */
const inView = ({ at, certainty }: Place): number =>
  1 - 0.5 * certainty * clamp((Math.abs(at - 0.5) - 0.28) / 0.12, 0, 1);

/** A subject's own movement counts most; the camera's a little. */
function livelinessAt(
  shot: Reading[],
  index: number,
  certainty: number,
): number {
  const levels = shot.slice(index, index + 2).flatMap(({ change }) => {
    if (!change) return [];
    const speed = Math.hypot(change.pan.x, change.pan.y);
    return (
      (change.moved / LIVELY_SHARE) * (0.5 + certainty) + speed / LIVELY_PAN
    );
  });
  const level = average(levels);
  return level / (level + 1);
}

function upright(
  x: number,
  y: number,
  { rotation, isFlipped }: Orientation,
): Pick<Moment, "x" | "y"> {
  for (let turned = 0; turned < rotation; turned += 90) [x, y] = [1 - y, x];
  return { x: isFlipped ? 1 - x : x, y };
}
