import type { Bytes } from "@engine/protocol";

/** A file being written. It exists only once `finish` has resolved. */
export interface FileWriter {
  write(position: number, bytes: Bytes): Promise<void>;
  /** Resolves to the file's URI. */
  finish(): Promise<string>;
  /** Removes what was written. Safe to repeat. */
  discard(): Promise<void>;
}

export interface FileService {
  exists(uri: string): Promise<boolean>;
  size(uri: string): Promise<number>;
  /** `end` is not included. */
  read(uri: string, start: number, end: number): Promise<Bytes>;
  /** A readable URI for a module id from `require`, such as a font's. */
  bundled(asset: number): Promise<string>;
  /** A URI that the platform's own player and image view can open. */
  playable(uri: string): Promise<string>;

  createTemporary(name: string): Promise<FileWriter>;
  temporaryBytes(): Promise<number>;
  /** Removes the temporary files that are at least that old. */
  clearTemporary(olderThanMs: number): Promise<void>;
  freeBytes(): Promise<number>;

  /** Copies a file to where no clean-up reaches it, and gives its new URI. */
  keep(uri: string): Promise<string>;
  /** Removes every kept file but these. */
  releaseKept(neededUris: string[]): Promise<void>;
}
