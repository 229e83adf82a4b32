import { entryOf } from "../catalog/catalog";
import { FILTERS, NO_FILTER } from "../catalog/filters";
import { Fault } from "../fault";
import { aspectOf } from "../geometry";
import { clamp } from "../math";
import type { Scene } from "../scene";
import type { Cut } from "../schema/cut";
import type { MediaItem } from "../schema/media";
import { toFrame, toSeconds } from "../time";
import type { Placement, Shot } from "./description";
import { photoMotion } from "./photoMotion";
import { fillPlacement, focusAt, wholePlacement } from "./placement";

const SLOWEST_SPEED = 0.5;

/** Keeps a held picture inside the clip's last frame. */
const END_MARGIN_SEC = 0.001;

/** A clip too short for its cut is slowed, at most to half speed, then held. */
function sourceTime(cut: Cut, item: MediaItem, elapsed: number): number {
  if (item.kind === "photo") return 0;
  const left = item.durationSec - cut.sourceInSec;
  const speed = clamp(left / (cut.endSec - cut.startSec), SLOWEST_SPEED, 1);
  const last = Math.max(0, item.durationSec - END_MARGIN_SEC);
  return clamp(cut.sourceInSec + elapsed * speed, 0, last);
}

function place(
  scene: Scene,
  cut: Cut,
  item: MediaItem,
  elapsed: number,
): Placement {
  // A transition shows a shot for up to a quarter of its length on each side.
  const progress = (elapsed / (cut.endSec - cut.startSec) + 0.25) / 1.5;
  const motion =
    item.kind === "photo"
      ? photoMotion(item.kenBurns ?? "zoom", progress, scene.seed + cut.index)
      : null;
  const picture = item.width / item.height;
  const frame = aspectOf(scene.settings.format);
  return scene.settings.framing === "whole"
    ? wholePlacement(picture, frame, motion)
    : fillPlacement(picture, frame, focusAt(cut.cropPath, elapsed), motion);
}

/** In a transition, `frame` lies a little outside the cut. */
export function describeShot(scene: Scene, cut: Cut, frame: number): Shot {
  const item = scene.media.find(({ id }) => id === cut.mediaItemId);
  if (!item) throw new Fault("missing", `Clip ${cut.index + 1} is missing.`);
  const elapsed = toSeconds(frame - toFrame(cut.startSec));
  const filterId = cut.filterId ?? scene.settings.globalFilterId;
  return {
    cut,
    item,
    sourceSec: sourceTime(cut, item, elapsed),
    filterId: entryOf(FILTERS, filterId)?.id ?? NO_FILTER,
    ...place(scene, cut, item, elapsed),
  };
}
