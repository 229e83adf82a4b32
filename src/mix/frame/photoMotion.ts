import { clamp, lerp, seededRandom } from "../math";
import type { MediaItem } from "../schema/media";

export interface Motion {
  /** From 0, the widest view, to 1, the closest. */
  closeness: number;
  /** From -1 to 1: where the view stands in the room that it has. */
  drift: number;
  lean: number;
}

const MOST_LEAN = 0.055;

/** `progress` runs from 0 to 1 over the shot; `seed` picks the direction. */
export function photoMotion(
  kind: NonNullable<MediaItem["kenBurns"]>,
  progress: number,
  seed: number,
): Motion {
  const forward = clamp(progress, 0, 1);
  const along = seededRandom(seed)() < 0.5 ? forward : 1 - forward;
  const sweep = lerp(-1, 1, along);
  switch (kind) {
    case "zoom":
      return { closeness: along, drift: 0, lean: 0 };
    case "pan":
      return { closeness: 0.8, drift: sweep, lean: 0 };
    case "parallax":
      return {
        closeness: lerp(0.7, 1, forward),
        drift: -0.4 * sweep,
        lean: MOST_LEAN * sweep,
      };
  }
}
