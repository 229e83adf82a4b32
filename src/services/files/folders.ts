import { Directory, File, Paths } from "expo-file-system";
import { nanoid } from "nanoid/non-secure";
import { Fault } from "@/mix/fault";

/** The systems start to refuse writes well before the last byte is used. */
const FULL_BELOW_BYTES = 100 * 2 ** 20;
const LONGEST_NAME = 60;
const IOS_CONTAINER = /^file:.*\/Data\/Application\/[^/]+\//;

/** Files being written. Each has a folder of its own, as in the two below. */
const UNFINISHED = new Directory(Paths.cache, "unfinished");
export const TEMPORARY = new Directory(Paths.cache, "temporary");
export const KEPT = new Directory(Paths.document, "kept");

const container = IOS_CONTAINER.exec(KEPT.uri)?.[0];

// What is unfinished at launch belongs to a run that was killed.
remove(UNFINISHED);

/** A file that nobody else sees before `finish`. */
export interface Draft {
  file: File;
  /** Moves it to `folder`, which must be new. */
  finish(folder: Directory): File;
  discard(): void;
}

export function startDraft(name: string): Draft {
  const own = newFolderIn(UNFINISHED);
  const plainName = name.replace(/[^\p{L}\p{N} ._-]/gu, "_");
  const fileName = Array.from(plainName).slice(-LONGEST_NAME).join("");
  own.create({ intermediates: true });
  return {
    file: new File(own, fileName),
    finish(folder) {
      folder.parentDirectory.create({ intermediates: true, idempotent: true });
      new Directory(own).moveSync(folder);
      return new File(folder, fileName);
    },
    discard: () => remove(own),
  };
}

/** Has `fill` make a file, which then appears in `folder` whole, or not at all. */
export async function makeFile(
  folder: Directory,
  name: string,
  fill: (target: File) => Promise<void>,
): Promise<File> {
  let draft: Draft | undefined;
  try {
    draft = startDraft(name);
    await fill(draft.file);
    return draft.finish(folder);
  } catch (error) {
    throw explainWriteError(error);
  } finally {
    draft?.discard();
  }
}

/** The systems word a full disk in many ways and languages, so this looks at the disk. */
export function explainWriteError(error: unknown): unknown {
  if (error instanceof Fault || Paths.availableDiskSpace >= FULL_BELOW_BYTES)
    return error;
  return new Fault(
    "no-space",
    "This phone's storage is full. Free some space and try again.",
  );
}

/** iOS moves the app's folders at every update, which outdates stored URIs. */
export function fileAt(storedUri: string): File {
  return new File(storedUri.replace(IOS_CONTAINER, (old) => container ?? old));
}

export function newFolderIn(parent: Directory): Directory {
  return new Directory(parent, nanoid());
}

export function contentsOf(folder: Directory): (Directory | File)[] {
  return folder.exists ? folder.list() : [];
}

export function remove(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}
