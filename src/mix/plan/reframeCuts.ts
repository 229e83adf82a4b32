import { aspectOf } from "../geometry";
import type { Cut } from "../schema/cut";
import type { Mix } from "../schema/mix";
import type { Surveys } from "../schema/survey";
import { planCropPath } from "./cropPath";

/** The same cuts, with crops that suit the project's present format. */
export function reframeCuts(
  { cuts, media, project }: Mix,
  surveys: Surveys,
): Cut[] {
  return cuts.map((cut) => {
    const item = media.find(({ id }) => id === cut.mediaItemId);
    if (!item) return cut;
    const cropPath = planCropPath({
      item,
      moments: surveys[item.id]?.moments ?? [],
      inSec: cut.sourceInSec,
      lengthSec: cut.endSec - cut.startSec,
      aspect: aspectOf(project.format),
      scale: cut.cropPath[0]?.scale ?? 1,
    });
    return { ...cut, cropPath };
  });
}
