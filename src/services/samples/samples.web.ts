import manifest from "./manifest.json";
import type { Samples } from "./types";

/** The manifest and the files in public/samples/ are made by `pnpm samples`. */
export const samples = manifest as Samples;

/** A sample's id is the name of its file. */
export const sampleUri = (id: string): string =>
  new URL(`samples/${id}`, document.baseURI).href;
