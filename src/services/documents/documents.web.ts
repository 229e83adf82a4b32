import { createStore, del, get, keys, set } from "idb-keyval";
import type { DocumentService } from "./types";

const store = createStore("beatcut-documents", "documents");

export const documents: DocumentService = {
  list: () => keys<string>(store),
  read: async (name) => (await get<string>(name, store)) ?? null,
  write: (name, text) => set(name, text, store),
  remove: (name) => del(name, store),
};
