import { clamp } from "@/mix/math";
import type { Scene } from "@/mix/scene";
import type { Cut } from "@/mix/schema/cut";
import { toFrame } from "@/mix/time";

/** In points. The shortest cut is one beat, which must be wide enough to tap. */
export const BEAT_WIDTH = 48;

export interface Tick {
  /** Points from the tile's left edge. */
  x: number;
  seconds: number;
  startsBar: boolean;
}

export interface Tile {
  cut: Cut;
  /** Points from the start of the timeline. */
  left: number;
  width: number;
  ticks: Tick[];
}

/** Points from the tile's left edge to a frame of the mix, kept inside the tile. */
export function offsetIn(
  { cut, width }: Pick<Tile, "cut" | "width">,
  frame: number,
): number {
  const start = toFrame(cut.startSec);
  return width * clamp((frame - start) / (toFrame(cut.endSec) - start), 0, 1);
}

/** Each tile is as wide as the beats that it holds, whatever the tempo. */
export function layOutTiles({
  cuts,
  beats,
  downbeats,
}: Pick<Scene, "cuts" | "beats" | "downbeats">): Tile[] {
  const barFrames = new Set(downbeats.map(toFrame));
  let right = 0;
  return cuts.map((cut) => {
    const [start, end] = [toFrame(cut.startSec), toFrame(cut.endSec)];
    const own = beats.filter(
      (beat) => toFrame(beat) >= start && toFrame(beat) < end,
    );
    const width = BEAT_WIDTH * Math.max(1, own.length);
    const ticks = own.map((seconds) => ({
      x: offsetIn({ cut, width }, toFrame(seconds)),
      seconds,
      startsBar: barFrames.has(toFrame(seconds)),
    }));
    right += width;
    return { cut, left: right - width, width, ticks };
  });
}

export const tileAt = (tiles: Tile[], frame: number): Tile | undefined =>
  tiles.findLast(({ cut }) => toFrame(cut.startSec) <= frame);
