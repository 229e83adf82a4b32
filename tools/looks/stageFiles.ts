import type { Scene } from "@/mix/scene";
import type { EngineClient } from "@/services/engine/engineClient";
import { clickSong } from "../fixtures/songs";
import { stagedScene, type Staging } from "./scenes";

/** Lets the engine read the files, and gives a scene with one cut for each. */
export async function stageFiles(
  client: EngineClient,
  paths: string[],
  staging: Staging,
): Promise<Scene> {
  const subjects = paths.map(async (id) => {
    client.grant(id, id);
    return { id, ...(await client.api.probeMedia(id)) };
  });
  const scene = stagedScene(await Promise.all(subjects), staging);
  client.grant(scene.songId, clickSong());
  return scene;
}
