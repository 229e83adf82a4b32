import { basename, parse } from "node:path";
import { nanoid } from "nanoid/non-secure";
import { asFault } from "@/mix/fault";
import { labelsForTier } from "@/mix/labels/ranges";
import { newMix } from "@/mix/newMix";
import { withinTier } from "@/mix/plan/cast";
import { sceneOf, type Scene } from "@/mix/scene";
import type { Label } from "@/mix/schema/label";
import type { MediaItem } from "@/mix/schema/media";
import type { Mix } from "@/mix/schema/mix";
import type { Song } from "@/mix/schema/song";
import { TIERS } from "@/mix/tiers";
import { analyseMix } from "@/services/engine/analyseMix";
import type { EngineClient } from "@/services/engine/engineClient";
import type { MixSettings } from "./mixSettings";
import { about } from "./runTool";

interface Skipped {
  file: string;
  reason: string;
}

export interface PlannedFiles {
  mix: Mix;
  scene: Scene;
  labels: Label[];
  skipped: Skipped[];
}

const PROJECT_ID = "mix";

/** Does for paths what the app's pickers and its analysis do. */
export async function planFiles(
  client: EngineClient,
  files: { song: string; media: string[] },
  { tier, labels, seed = 1, songStartSec = null, ...settings }: MixSettings,
  signal?: AbortSignal,
): Promise<PlannedFiles> {
  const [song, { items, skipped }] = await Promise.all([
    openSong(client, files.song),
    openMedia(client, files.media),
  ]);
  if (items.length === 0) {
    const { file, reason } = skipped[0]!;
    throw new Error(`No clip or photo can be used. ${file}: ${reason}`);
  }
  const media = withinTier(items, tier);
  const reason = `The ${TIERS[tier].name} tier allows no more of its kind.`;
  for (const item of items.filter((each) => !media.includes(each)))
    skipped.push({ file: item.assetId, reason });

  const createdAt = new Date().toISOString();
  const identity = { id: PROJECT_ID, name: song.title, seed, createdAt };
  const blank = newMix(identity, settings);
  const project = { ...blank.project, songId: song.id, songStartSec };
  const picked = { ...blank, project, song, media };
  const { mix, ...study } = await analyseMix(client, picked, tier, { signal });
  for (const { item, reason } of study.skipped)
    skipped.push({ file: item.assetId, reason });

  const scene = sceneOf(mix, tier);
  if (!scene) throw new Error("The mix would be shorter than one frame.");
  const own = labels.map((label) => ({ ...label, projectId: PROJECT_ID }));
  return { mix, scene, labels: labelsForTier(own, tier), skipped };
}

async function openSong(client: EngineClient, file: string): Promise<Song> {
  const id = nanoid();
  client.grant(id, file);
  const facts = await client.api.probeSong(id).catch(about(file));
  const title = facts.title ?? parse(file).name;
  return { id, source: "file", uri: file, ...facts, title };
}

async function openMedia(
  client: EngineClient,
  files: string[],
): Promise<{ items: MediaItem[]; skipped: Skipped[] }> {
  const outcomes = await Promise.all(
    files.map((file, orderIndex) =>
      openItem(client, file, orderIndex).catch((error: unknown) => {
        const { code, message } = asFault(error);
        if (code === "interrupted") throw error;
        return { file, reason: message };
      }),
    ),
  );
  return {
    items: outcomes.filter((outcome) => "id" in outcome),
    skipped: outcomes.filter((outcome) => "reason" in outcome),
  };
}

async function openItem(
  client: EngineClient,
  file: string,
  orderIndex: number,
): Promise<MediaItem> {
  const id = nanoid();
  client.grant(id, file);
  return {
    id,
    projectId: PROJECT_ID,
    assetId: file,
    fileUri: file,
    fileName: basename(file),
    ...(await client.api.probeMedia(id)),
    orderIndex,
    kenBurns: null,
    missing: false,
  };
}
