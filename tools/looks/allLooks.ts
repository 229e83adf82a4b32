import { CATALOG } from "@/mix/catalog/catalog";
import type { Staging } from "./scenes";

export interface CatalogLook {
  kind: keyof typeof CATALOG;
  id: string;
  name: string;
  /** Switches this look on, and no other. */
  staging: Staging;
}

const STAGING_KEYS = {
  transitions: "transitionId",
  filters: "globalFilterId",
  effects: "globalEffectId",
  overlayPacks: "overlayPackId",
} as const;

export const KINDS = Object.keys(STAGING_KEYS) as CatalogLook["kind"][];

export const looksOf = (kind: CatalogLook["kind"]): CatalogLook[] =>
  CATALOG[kind].map((entry) => ({
    kind,
    id: entry.id,
    name: "name" in entry ? entry.name : entry.theme,
    staging: { [STAGING_KEYS[kind]]: entry.id },
  }));
