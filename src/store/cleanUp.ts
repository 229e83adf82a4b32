import type { Mix } from "@/mix/schema/mix";
import { files } from "@/services/files/files";
import { loadMixes } from "@/services/projects/savedMixes";
import { useMixStore } from "./mixStore";
import { useProjectsStore } from "./projectsStore";

const DAY_MS = 24 * 60 * 60 * 1000;

const urisOf = ({ song, media }: Mix): string[] =>
  [song?.uri, ...media.map((item) => item.fileUri)].filter(
    (uri) => typeof uri === "string",
  );

/** Removes the kept copies, such as songs, that no project points at. */
export async function releaseUnusedFiles(): Promise<void> {
  const saved = await loadMixes();
  // Nobody can tell which files an unreadable project needs.
  if (saved.unreadable.length > 0) return;
  const mixes = [
    ...saved.mixes,
    ...useProjectsStore.getState().mixes,
    useMixStore.getState().mix,
  ];
  await files.releaseKept(mixes.flatMap(urisOf));
}

/** What fails here is tried again at the next launch. */
export async function cleanUpAtLaunch(): Promise<void> {
  await Promise.allSettled([
    files.clearTemporary(DAY_MS),
    releaseUnusedFiles(),
  ]);
}
