import type { Cut } from "../schema/cut";
import type { MediaItem } from "../schema/media";

/** In fractions of what it lies in, from the top left. */
export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Where a picture lies in the frame. */
export interface Placement {
  /** The part of the upright picture that fills the frame. */
  crop: Rect;
  /** When set, the crop is blurred and the whole picture lies here over it. */
  inset: Rect | null;
  /** How far the picture's near edge slides past its far one; 0 is flat. */
  lean: number;
}

export interface Shot extends Placement {
  cut: Cut;
  item: MediaItem;
  /** Seconds from the clip's first visible frame; 0 for a photo. */
  sourceSec: number;
  filterId: string;
}

/** Where a frame lies in the song's rhythm. Ages are in seconds. */
export interface Rhythm {
  /** Beats so far, with the fraction of the current one. */
  beats: number;
  beatAge: number;
  barAge: number;
  /** Since the last beat that may flash. */
  flashAge: number;
}

export interface FrameDescription {
  /** Mix time, in seconds. */
  time: number;
  rhythm: Rhythm;
  /** One; the outgoing and the incoming in a transition; none in the outro. */
  shots: Shot[];
  /** `progress` lies between 0 and 1, and is 0.5 on the beat. */
  transition: { id: string; progress: number } | null;
  effect: { id: string; strength: number } | null;
  overlayPackId: string | null;
  /** Seconds into the outro; null before it. */
  outroSec: number | null;
}
