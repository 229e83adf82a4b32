import type { Scene } from "@/mix/scene";
import type { MediaItem } from "@/mix/schema/media";
import { settingsSchema, type Settings } from "@/mix/schema/settings";

export type Subject = Pick<
  MediaItem,
  "id" | "kind" | "width" | "height" | "durationSec"
> &
  Partial<MediaItem>;

export interface Staging extends Partial<Settings> {
  transitionId?: string;
  /** How long each subject is shown. */
  cutSec?: number;
  hasOutro?: boolean;
}

const BEAT_SEC = 0.5;

/** One cut for each subject, at 120 BPM, with no planning. */
export function stagedScene(subjects: Subject[], staging: Staging): Scene {
  const { transitionId = "cut", cutSec = 2, hasOutro = false } = staging;
  const beats = Array.from(
    { length: Math.ceil((subjects.length * cutSec) / BEAT_SEC) },
    (_, index) => index * BEAT_SEC,
  );
  return {
    settings: settingsSchema.parse(staging),
    seed: 1,
    songId: "song",
    songStartSec: 0,
    beats,
    downbeats: beats.filter((_, index) => index % 4 === 0),
    hasOutro,
    media: subjects.map((subject, orderIndex) => ({
      projectId: "mix",
      assetId: subject.id,
      fileUri: subject.id,
      fileName: subject.id,
      isHdr: false,
      orderIndex,
      kenBurns: null,
      missing: false,
      ...subject,
    })),
    cuts: subjects.map(({ id }, index) => ({
      id: `cut-${index}`,
      projectId: "mix",
      mediaItemId: id,
      index,
      startSec: index * cutSec,
      endSec: (index + 1) * cutSec,
      sourceInSec: 0,
      transitionId,
      ownTransitionId: null,
      filterId: null,
      effectId: null,
      cropPath: [],
    })),
  };
}
