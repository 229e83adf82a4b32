import type { LibraryAsset } from "../library/types";

/** Files that the person hands over, where there is no photo library to read. */
export interface OwnFiles {
  /** Opens the file dialog. Empty when the person closes it. */
  choose(): Promise<File[]>;
  /** Calls back for files dragged onto the window. Returns a way to stop. */
  watchDrops(
    onHover: (isOver: boolean) => void,
    onDrop: (files: File[]) => void,
  ): () => void;
  /** Puts a file in the library. Rejects with a `Fault` if it cannot be used. */
  add(file: File): Promise<LibraryAsset>;
  /** false for a built-in sample. */
  owns(assetId: string): boolean;
  remove(assetId: string): Promise<void>;
}
