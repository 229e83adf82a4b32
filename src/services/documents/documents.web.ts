import { createStore, del, get, keys, promisifyRequest } from "idb-keyval";
import type { DocumentService } from "./types";

const store = createStore("beatcut-documents", "documents");

export const documents: DocumentService = {
  list: () => keys<string>(store),
  read: async (name) => (await get<string>(name, store)) ?? null,
  write: (name, text) =>
    store("readwrite", (texts) => {
      texts.put(text, name);
      // Left to commit by itself, the last write of a closing page is dropped.
      texts.transaction.commit();
      return promisifyRequest<void>(texts.transaction);
    }),
  remove: (name) => del(name, store),
};
