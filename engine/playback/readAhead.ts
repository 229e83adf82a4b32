import type { Shot } from "@/mix/frame/description";
import type { Scene } from "@/mix/scene";
import type { Cut } from "@/mix/schema/cut";
import { toSeconds } from "@/mix/time";
import { nextTask } from "../jobs/waiting";
import { openClip, timestampOf } from "../media/clip";
import { CACHE_BYTES, readWhole } from "../media/fileBytes";
import { cutsAfter, shotsOfCut } from "../reel/shotsOfCut";

/** Leaves room for what is being played to pass through the cache. */
const MOST_BYTES = 0.4 * CACHE_BYTES;

/** Brings the bytes of the coming cuts across the bridge early. */
export class ReadAhead {
  /** The size of each cut that has been fetched and not yet played. */
  private fetched = new Map<Cut, number>();
  private turn = new AbortController();

  /** Takes over from any earlier call. Failures are left for playback to meet. */
  async fetch(
    scene: Scene,
    frame: number,
    seconds: number,
    loops: boolean,
  ): Promise<void> {
    this.stop();
    const { signal } = this.turn;
    const passed = scene.cuts.findLast((cut) => cut.endSec <= toSeconds(frame));
    const cuts = passed ? cutsAfter(scene, passed, loops) : scene.cuts;
    const known = this.fetched;
    this.fetched = new Map();
    let [bytes, covered] = [0, 0];
    for (const cut of cuts) {
      if (covered >= seconds || bytes >= MOST_BYTES) return;
      const size =
        known.get(cut) ??
        (await fetchCut(shotsOfCut(scene, cut), signal).catch(() => 0));
      if (signal.aborted) return;
      this.fetched.set(cut, size);
      bytes += size;
      covered += cut.endSec - cut.startSec;
    }
  }

  stop(): void {
    this.turn.abort();
    this.turn = new AbortController();
  }
}

async function fetchCut(shots: Shot[], signal: AbortSignal): Promise<number> {
  const [first, last] = [shots[0]!, shots.at(-1)!];
  if (first.item.kind === "photo")
    return (await readWhole(first.item.id)).length;
  const clip = await openClip(first.item.id);
  const key = await clip.packets.getKeyPacket(
    timestampOf(clip, first.sourceSec),
  );
  let bytes = 0;
  for (let packet = key; packet && !signal.aborted;) {
    bytes += packet.byteLength;
    if (packet.timestamp > timestampOf(clip, last.sourceSec)) break;
    await nextTask();
    packet = await clip.packets.getNextPacket(packet);
  }
  return bytes;
}
