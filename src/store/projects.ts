import { nanoid } from "nanoid/non-secure";
import { copyMix } from "@/mix/copyMix";
import { flushSaves, saveNow } from "./autosave";
import { releaseUnusedFiles } from "./cleanUp";
import { blankMix, useMixStore } from "./mixStore";
import { findMix, unlistMix } from "./projectsStore";

const isOpen = (id: string): boolean =>
  useMixStore.getState().mix.project.id === id;

export async function renameProject(id: string, name: string): Promise<void> {
  if (isOpen(id)) {
    useMixStore.getState().editProject({ name });
    return flushSaves();
  }
  const mix = findMix(id);
  if (mix) await saveNow(id, { ...mix, project: { ...mix.project, name } });
}

export async function duplicateProject(id: string): Promise<void> {
  await flushSaves();
  const mix = findMix(id);
  if (!mix) return;
  const copy = copyMix(mix, nanoid(), new Date().toISOString());
  await saveNow(copy.project.id, copy);
}

export async function deleteProjects(ids: string[]): Promise<void> {
  if (ids.some(isOpen)) useMixStore.getState().open(blankMix({}));
  for (const id of ids) {
    unlistMix(id);
    await saveNow(id, null);
  }
  // A copy that cannot be removed now goes at the next launch.
  await releaseUnusedFiles().catch(() => {});
}
