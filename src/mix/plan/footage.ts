import { aspectOf } from "../geometry";
import type { Cut } from "../schema/cut";
import type { Project } from "../schema/mix";
import type { Surveys } from "../schema/survey";
import { planCropPath } from "./cropPath";
import { VISIBLE_JUMP_SEC, type InPoints } from "./inPoints";
import { shotSec, type Shot } from "./shots";

/** What a cut shows. */
export type Footage = Pick<Cut, "mediaItemId" | "sourceInSec" | "cropPath">;

/** Cutting closer shows a cut that a jump in time would not. */
const CLOSER_SCALE = 1.2;

export function frameShots(
  shots: Shot[],
  inPoints: InPoints,
  surveys: Surveys,
  { format }: Project,
): Footage[] {
  let isCloser = false;
  return shots.map((shot, index) => {
    const { item } = shot;
    const [before, inSec] = [shots[index - 1], inPoints.get(shot)!];
    const looksUncut =
      before?.item === item &&
      (item.kind === "photo" ||
        Math.abs(inSec - inPoints.get(before)! - shotSec(before)) <
          VISIBLE_JUMP_SEC - 1e-6);
    isCloser = looksUncut && !isCloser;
    const cropPath = planCropPath({
      item,
      moments: surveys[item.id]?.moments ?? [],
      inSec,
      lengthSec: shotSec(shot),
      aspect: aspectOf(format),
      scale: isCloser ? CLOSER_SCALE : 1,
    });
    return { mediaItemId: item.id, sourceInSec: inSec, cropPath };
  });
}
