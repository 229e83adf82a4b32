import {
  createStore,
  del,
  get,
  getMany,
  promisifyRequest,
  set,
  values,
} from "idb-keyval";
import { createNanoEvents } from "nanoevents";
import { nanoid } from "nanoid/non-secure";
import type { LibraryAsset } from "../library/types";

export interface ShelvedFile {
  asset: LibraryAsset;
  uri: string;
  /** The same for a file that is handed over twice. */
  fingerprint: string;
}

const entries = createStore("library", "entries");
const thumbnails = createStore("library-thumbnails", "thumbnails");
const events = createNanoEvents<{ change(): void }>();

/** Later than any clock will show, with as many digits as now. */
const END_OF_TIME_MS = 9e12;

/** The browser's record of the person's own files, in IndexedDB. */
export const shelf = {
  /**
   * Ids for files that are added together. They sort in the order made, ahead
   * of all earlier ones, so that a page is read without the rest.
   */
  newIds(): () => string {
    const batch = `${END_OF_TIME_MS - Date.now()}-${nanoid(8)}`;
    let place = 0;
    return () => `${batch}-${String(place++).padStart(6, "0")}`;
  },

  async page(offset: number, count: number): Promise<ShelvedFile[]> {
    const ids = await entries("readonly", (store) =>
      promisifyRequest(store.getAllKeys(null, offset + count)),
    );
    const found = await getMany<ShelvedFile>(ids.slice(offset), entries);
    return found.filter((entry) => entry !== undefined);
  },

  count: (): Promise<number> =>
    entries("readonly", (store) => promisifyRequest(store.count())),
  all: (): Promise<ShelvedFile[]> => values(entries),
  get: (id: string): Promise<ShelvedFile | undefined> => get(id, entries),
  thumbnail: (id: string): Promise<string | undefined> => get(id, thumbnails),
  watch: (onChange: () => void): (() => void) => events.on("change", onChange),

  async put(file: ShelvedFile, thumbnail: string): Promise<void> {
    await set(file.asset.id, thumbnail, thumbnails);
    await set(file.asset.id, file, entries);
    events.emit("change");
  },

  async remove(id: string): Promise<void> {
    await del(id, entries);
    await del(id, thumbnails);
    events.emit("change");
  },
};
