import type { Samples } from "./types";

/** A phone has its owner's library, so it ships no samples. */
export const samples: Samples | null = null;
