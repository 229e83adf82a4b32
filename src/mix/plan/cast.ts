import { seededRandom } from "../math";
import type { MediaItem } from "../schema/media";
import type { Mix } from "../schema/mix";
import type { Surveys } from "../schema/survey";
import { TIERS, type Tier } from "../tiers";
import { mixLengthSec } from "./songWindow";

const SURVEYS_A_SECOND = 2;
const FEWEST_SURVEYS = 16;
const PHOTO_MOTIONS = ["zoom", "pan", "parallax"] as const;
/** A photo this much wider than high, or higher than wide, asks for a pan. */
const PANORAMA = 2.2;

/** The items that can be shown, in picked order. */
export const usableItems = (
  media: MediaItem[],
  surveys: Surveys,
): MediaItem[] =>
  media
    .filter((item) => !item.missing && !surveys[item.id]?.problem)
    .sort((a, b) => a.orderIndex - b.orderIndex);

/** The first items of each kind, as many as the tier allows. */
export function withinTier(items: MediaItem[], tier: Tier): MediaItem[] {
  const room = { video: TIERS[tier].maxVideos, photo: TIERS[tier].maxPhotos };
  return items.filter(({ kind }) => room[kind]-- > 0);
}

/**
 * The items worth a survey. When far more are picked than the mix can show,
 * the seed draws them, so that the cost follows the mix's length.
 */
export function shortlist(mix: Mix, tier: Tier): MediaItem[] {
  const items = withinTier(usableItems(mix.media, {}), tier);
  const most = Math.max(
    FEWEST_SURVEYS,
    SURVEYS_A_SECOND * mixLengthSec(mix, tier),
  );
  if (items.length <= most || mix.project.strictTimeline)
    return items.slice(0, most);
  const random = seededRandom(mix.project.seed);
  return items
    .map((item) => ({ item, lot: random() }))
    .sort((a, b) => a.lot - b.lot)
    .slice(0, most)
    .map(({ item }) => item);
}

/** Photos take the three motions in turn. */
export function withPhotoMotion({ media, project }: Mix): MediaItem[] {
  let turn = Math.abs(project.seed);
  return media.map((item) => {
    if (item.kind !== "photo") return item;
    const { width, height } = item;
    const isPanorama = Math.max(width / height, height / width) > PANORAMA;
    const kenBurns = isPanorama
      ? "pan"
      : PHOTO_MOTIONS[turn++ % PHOTO_MOTIONS.length]!;
    return { ...item, kenBurns };
  });
}

/** How many of the items that are at hand have no cut. */
export function leftOutCount({
  media,
  cuts,
}: Pick<Mix, "media" | "cuts">): number {
  const usedIds = new Set(cuts.map((cut) => cut.mediaItemId));
  return media.filter((item) => !item.missing && !usedIds.has(item.id)).length;
}
