import { asFault, Fault } from "@/mix/fault";
import { readMix } from "@/mix/readMix";
import type { Mix } from "@/mix/schema/mix";
import { documents } from "../documents/documents";

const PREFIX = "mix-";

export interface UnreadableMix {
  id: string;
  problem: string;
}

export const saveMix = (mix: Mix): Promise<void> =>
  documents.write(PREFIX + mix.project.id, JSON.stringify(mix));

export const removeMix = (id: string): Promise<void> =>
  documents.remove(PREFIX + id);

async function loadMix(id: string): Promise<Mix> {
  const text = await documents.read(PREFIX + id);
  if (text === null)
    throw new Fault("missing", "This project is no longer there.");
  return readMix(text);
}

/** Each project is a document of its own, so a bad one costs only itself. */
export async function loadMixes(): Promise<{
  mixes: Mix[];
  unreadable: UnreadableMix[];
}> {
  const mixes: Mix[] = [];
  const unreadable: UnreadableMix[] = [];
  for (const name of await documents.list()) {
    if (!name.startsWith(PREFIX)) continue;
    const id = name.slice(PREFIX.length);
    try {
      mixes.push(await loadMix(id));
    } catch (error) {
      unreadable.push({ id, problem: asFault(error).message });
    }
  }
  return { mixes, unreadable };
}
