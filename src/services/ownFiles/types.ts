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
  /**
   * Gives a function that puts files at the top of the library, one after the
   * other. It rejects with a `Fault` for a file that cannot be used.
   */
  startAdding(): (file: File) => Promise<LibraryAsset>;
  /** false for a built-in sample. */
  owns(assetId: string): boolean;
  remove(assetId: string): Promise<void>;
}
