import type { OwnFiles } from "./types";

/** A phone reads its photo library, so nothing is handed over. */
export const ownFiles: OwnFiles | null = null;
