import type { Shot } from "@/mix/frame/description";
import type { Size } from "@/mix/geometry";
import type { Picture } from "../compositor/compositor";

/** Decodes one cut's pictures, in order. */
export interface ShotReader {
  /** Whether it can still give this shot's picture, for a frame of that size. */
  covers(shot: Shot, frameSize: Size): boolean;
  /** Decodes up to a shot that it covers. */
  reach(shot: Shot): Promise<void>;
  /** The newest picture so far. It stays open until the next `take`. */
  take(): Picture | null;
  /** How far the newest picture trails the one asked for, in frames. */
  readonly lag: number;
  /** Gives back the decoder, and keeps the picture. */
  rest(): void;
  close(): void;
}
