import type { LibraryAsset } from "../library/types";
import type { Track } from "../songs/types";

export interface Samples {
  assets: LibraryAsset[];
  track: Track;
}
