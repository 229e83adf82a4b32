import type { FileId } from "@engine/protocol";
import { asFault, Fault } from "@/mix/fault";
import type { MediaFacts } from "@/mix/schema/media";
import { deviceReport } from "./engine/deviceReport";
import { engine } from "./engine/engine";

export interface ReadableMedia extends MediaFacts {
  fileUri: string;
}

/**
 * Grants a file to the engine and learns what it is. One that the engine
 * cannot show rightly is replaced by the copy that `convert` makes, if any.
 */
export async function inspectMedia(
  file: FileId,
  uri: string,
  convert: () => Promise<string | null>,
): Promise<ReadableMedia> {
  const original = await probe(file, uri).catch(asFault);
  const copyUri = (await needsCopy(original)) ? await convert() : null;
  if (copyUri) return probe(file, copyUri);
  if (original instanceof Fault) throw original;
  return original;
}

async function probe(file: FileId, fileUri: string): Promise<ReadableMedia> {
  engine.grant(file, fileUri);
  await engine.api.forget(file);
  return { ...(await engine.api.probeMedia(file)), fileUri };
}

async function needsCopy(original: MediaFacts | Fault): Promise<boolean> {
  if (original instanceof Fault) return original.code === "unsupported";
  return original.isHdr && !(await deviceReport()).showsHdr;
}
