import { asFault } from "@/mix/fault";
import type { Mix } from "@/mix/schema/mix";
import { loadMixes, removeMix, saveMix } from "@/services/projects/savedMixes";
import { useMixStore } from "./mixStore";
import { findMix, listMixes, useProjectsStore } from "./projectsStore";

/** A tap is written at once; a drag, which never stops changing, this often. */
const SAVE_EVERY_MS = 400;

/** By project id: the mix to write, or null to remove it. */
const unsaved = new Map<string, Mix | null>();
let timer: ReturnType<typeof setTimeout> | undefined;
let flushedAt = -Infinity;
let writing = Promise.resolve();

async function writeUnsaved(): Promise<void> {
  let problem: string | null = null;
  for (const [id, mix] of [...unsaved]) {
    try {
      await (mix ? saveMix(mix) : removeMix(id));
      if (unsaved.get(id) === mix) unsaved.delete(id);
    } catch (error) {
      problem = `Your changes are not saved yet. ${asFault(error).message}`;
    }
  }
  useProjectsStore.setState({ problem });
}

/** Writes in order, one at a time. What fails stays for the next attempt. */
export function flushSaves(): Promise<void> {
  clearTimeout(timer);
  timer = undefined;
  flushedAt = performance.now();
  listMixes([...unsaved.values()].filter((mix) => mix !== null));
  writing = writing.then(writeUnsaved);
  return writing;
}

/** null removes the project. */
export function saveNow(id: string, mix: Mix | null): Promise<void> {
  unsaved.set(id, mix);
  return flushSaves();
}

function noteChange(mix: Mix, before: Mix): void {
  const saved = findMix(mix.project.id);
  const isBlank = mix.media.length === 0 && !mix.song;
  if (mix !== saved && (saved || !isBlank || unsaved.has(mix.project.id)))
    unsaved.set(mix.project.id, mix);
  if (unsaved.size === 0) return;
  const waitMs = Math.max(0, flushedAt + SAVE_EVERY_MS - performance.now());
  if (mix.project.id !== before.project.id) void flushSaves();
  else timer ??= setTimeout(flushSaves, waitMs);
}

/** Loads the saved mixes, opens the last one, and saves every change from now on. */
export async function restoreDraft(): Promise<void> {
  const untouched = useMixStore.getState().mix;
  useMixStore.subscribe(({ mix }, before) => noteChange(mix, before.mix));
  try {
    const { mixes, unreadable } = await loadMixes();
    listMixes(mixes.filter((mix) => !findMix(mix.project.id)));
    useProjectsStore.setState({ unreadable });
  } catch (error) {
    const problem = `Saved mixes could not be read. ${asFault(error).message}`;
    useProjectsStore.setState({ problem });
  }
  const [last] = useProjectsStore.getState().mixes;
  const { mix, open } = useMixStore.getState();
  if (last && mix === untouched) open(last);
}
