import { Directory, File } from "expo-file-system";
import { Asset } from "expo-media-library";
import { Fault } from "@/mix/fault";
import { mediaTools } from "../../../modules/media-tools";
import type { Transfer } from "../library/types";
import { contentsOf, fileAt, makeFile, TEMPORARY } from "./folders";
import { runNativeJob } from "./nativeJob";

const IOS_LIBRARY = "ph://";

const copying = new Map<string, Promise<File>>();

export function isIosAsset(uri: string): boolean {
  return uri.startsWith(IOS_LIBRARY);
}

/**
 * The file behind a URI. An iOS library asset cannot be read in place, so it
 * is copied on first use, and again whenever the cache has been cleared.
 */
export async function localFile(
  uri: string,
  transfer?: Transfer,
): Promise<File> {
  if (!isIosAsset(uri)) return fileAt(uri);
  // Another caller may cancel its copy, and then this one starts afresh.
  while (copying.has(uri)) await copying.get(uri)?.catch(() => {});
  const copy = existingCopy(uri);
  if (copy) return copy;
  const pending = copyAsset(uri, transfer).finally(() => copying.delete(uri));
  copying.set(uri, pending);
  return pending;
}

/** Whether `localFile` needs no download. */
export async function isOnDevice(uri: string): Promise<boolean> {
  if (!isIosAsset(uri)) return fileAt(uri).exists;
  if (existingCopy(uri)) return true;
  return !(await new Asset(uri).getIsInCloud().catch(() => true));
}

/** null when the library no longer holds the asset, or hides it. */
export function assetName(assetId: string): Promise<string | null> {
  return new Asset(assetId).getFilename().catch(() => null);
}

export function missingFile(): Fault {
  return new Fault("missing", "The file is no longer there.");
}

function copyFolder(uri: string): Directory {
  return new Directory(TEMPORARY, uri.replace(/\W/g, "-"));
}

function existingCopy(uri: string): File | undefined {
  return contentsOf(copyFolder(uri)).find((entry) => entry instanceof File);
}

async function copyAsset(uri: string, transfer?: Transfer): Promise<File> {
  const name = await assetName(uri);
  if (name === null) throw missingFile();
  const localId = uri.slice(IOS_LIBRARY.length);
  return makeFile(copyFolder(uri), name, (target) =>
    runNativeJob(
      (job) => mediaTools.copyAsset(job, localId, target.uri),
      transfer,
    ),
  );
}
