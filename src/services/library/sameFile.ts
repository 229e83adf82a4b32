import type { LibraryAsset } from "./types";

type FileFacts = Omit<LibraryAsset, "id">;

/** The library and the engine measure a clip's length a little differently. */
const SAME_LENGTH_SEC = 0.5;

export const isSameFile = (a: FileFacts, b: FileFacts): boolean =>
  a.kind === b.kind &&
  a.fileName === b.fileName &&
  Math.abs(a.durationSec - b.durationSec) < SAME_LENGTH_SEC;
