import { FORMAT_VERSION, type Mix } from "./schema/mix";
import { settingsSchema, type Settings } from "./schema/settings";

interface Identity {
  id: string;
  name: string;
  seed: number;
  /** ISO 8601. */
  createdAt: string;
}

export function newMix(identity: Identity, settings: Partial<Settings>): Mix {
  return {
    formatVersion: FORMAT_VERSION,
    project: {
      ...settingsSchema.parse(settings),
      ...identity,
      updatedAt: identity.createdAt,
      songId: null,
      status: "draft",
      songStartSec: null,
    },
    song: null,
    beatMap: null,
    media: [],
    plannedSongStartSec: 0,
    cuts: [],
    labels: [],
  };
}
