import { create } from "zustand";
import type { LibraryAsset } from "@/services/library/types";
import { ownFiles } from "@/services/ownFiles/ownFiles";
import { useMixStore } from "./mixStore";
import { hasRoomFor, pick, refuseFile, unpick } from "./picking";

interface AddingState {
  /** How many of the files handed over have yet to be read. */
  waiting: number;
}

export const useAddingStore = create<AddingState>(() => ({ waiting: 0 }));

let lastFile = Promise.resolve();

const openMixId = (): string => useMixStore.getState().mix.project.id;

const countWaiting = (more: number): void =>
  useAddingStore.setState(({ waiting }) => ({ waiting: waiting + more }));

/** Puts files in the library and picks them, in the order given. */
export function addFiles(files: File[]): void {
  const mixId = openMixId();
  const add = ownFiles?.startAdding();
  let hasMetLimit = false;
  const pickIfRoom = async (asset: LibraryAsset): Promise<void> => {
    // The limit is pointed out once, not for each file past it.
    if (!hasRoomFor(asset)) {
      if (hasMetLimit) return;
      hasMetLimit = true;
    }
    await pick(asset);
  };
  countWaiting(files.length);
  for (const file of files) {
    lastFile = lastFile.then(async () => {
      try {
        const asset = await add?.(file);
        if (asset && mixId === openMixId()) await pickIfRoom(asset);
      } catch (error) {
        refuseFile(file.name, error);
      }
      countWaiting(-1);
    });
  }
}

export async function removeFile(asset: LibraryAsset): Promise<void> {
  unpick(asset.id);
  await ownFiles
    ?.remove(asset.id)
    .catch((error) => refuseFile(asset.fileName, error));
}
