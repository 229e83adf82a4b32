import { EFFECTS } from "./effects";
import { FILTERS } from "./filters";
import { OVERLAY_PACKS } from "./overlayPacks";
import { TRANSITIONS } from "./transitions";

export const CATALOG = {
  transitions: TRANSITIONS,
  filters: FILTERS,
  effects: EFFECTS,
  overlayPacks: OVERLAY_PACKS,
};

/** undefined for an id that the catalog lacks, as a newer project may hold. */
export const entryOf = <Entry extends { id: string }>(
  entries: Entry[],
  id: string | null,
): Entry | undefined => entries.find((entry) => entry.id === id);
