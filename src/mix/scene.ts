import type { Cut } from "./schema/cut";
import type { MediaItem } from "./schema/media";
import type { Mix } from "./schema/mix";
import { settingsSchema, type Settings } from "./schema/settings";
import { TIERS, type Tier } from "./tiers";
import { toFrame } from "./time";

export const OUTRO_SEC = 2;

/** All that the engine needs to draw and play a mix, apart from its labels. */
export interface Scene {
  settings: Settings;
  seed: number;
  songId: string;
  songStartSec: number;
  /** Mix times, in seconds. */
  beats: number[];
  downbeats: number[];
  media: MediaItem[];
  cuts: Cut[];
  hasOutro: boolean;
}

/** null until the mix has been planned. */
export function sceneOf(mix: Mix, tier: Tier): Scene | null {
  const { project, song, beatMap, cuts, plannedSongStartSec } = mix;
  const lastCut = cuts.at(-1);
  if (!song || !beatMap || !lastCut) return null;
  const inMix = (times: number[]): number[] =>
    times
      .map((time) => time - plannedSongStartSec)
      .filter((time) => toFrame(time) >= 0 && time < lastCut.endSec);
  const usedIds = new Set(cuts.map((cut) => cut.mediaItemId));
  return {
    settings: settingsSchema.parse(project),
    seed: project.seed,
    songId: song.id,
    songStartSec: plannedSongStartSec,
    beats: inMix(beatMap.beats),
    downbeats: inMix(beatMap.downbeats),
    media: mix.media.filter((item) => usedIds.has(item.id)),
    cuts,
    hasOutro: TIERS[tier].hasOutro,
  };
}

/** The frames that the cuts cover: everything before the outro. */
export const contentFrames = (cuts: Cut[]): number =>
  toFrame(cuts.at(-1)?.endSec ?? 0);

export const totalFrames = (scene: Scene): number =>
  contentFrames(scene.cuts) + (scene.hasOutro ? toFrame(OUTRO_SEC) : 0);
