import type { MediaItem } from "../schema/media";
import { toSeconds } from "../time";
import type { Slot } from "./slots";

/** A slot, or a part of one, with the item that fills it. */
export interface Shot {
  item: MediaItem;
  startFrame: number;
  endFrame: number;
  drive: number;
}

/** Names the item for what is left of the slot at `slotIndex`. */
export type Dealer = (slot: Slot, slotIndex: number) => MediaItem;

export const shotSec = ({ startFrame, endFrame }: Shot): number =>
  toSeconds(endFrame - startFrame);

/** Beats are rounded to frames, so a clip may fall short by one. */
export const covers = (item: MediaItem, frames: number): boolean =>
  item.kind === "photo" || item.durationSec >= toSeconds(frames - 1);

/**
 * A clip that is too short for its slot keeps the whole beats that it covers,
 * and at least one. The next item takes the rest, so cuts stay with the bars.
 */
export function fillSlots(slots: Slot[], deal: Dealer): Shot[] {
  const shots: Shot[] = [];
  slots.forEach(({ frames, drive }, slotIndex) => {
    for (let rest = frames; rest.length > 1;) {
      const item = deal({ frames: rest, drive }, slotIndex);
      const startFrame = rest[0]!;
      const covered = rest.filter((frame) => covers(item, frame - startFrame));
      rest = rest.slice(Math.max(1, covered.length - 1));
      shots.push({ item, startFrame, endFrame: rest[0]!, drive });
    }
  });
  return shots;
}
