import { LRUCache } from "lru-cache";
import { EncodedPacketSink, type InputVideoTrack } from "mediabunny";
import { Fault } from "@/mix/fault";
import { MAX_CLIP_BYTES } from "@/mix/limits";
import type { FileId } from "../protocol";
import { codecOf, isProtected, openContainer } from "./container";
import { admitDeepVp9 } from "./deepVp9";
import {
  blame,
  copyProtected,
  damaged,
  refuseBySize,
  unsupported,
} from "./faults";
import { tagAsPlayersDo } from "./untagged";

export interface Clip {
  track: InputVideoTrack;
  /** The track's packets, which go by its own timestamps. */
  packets: EncodedPacketSink;
  /** The track's timestamp of source second 0: its first visible frame. */
  originSec: number;
}

const clips = new LRUCache<FileId, Promise<Clip>>({ max: 24 });

/** Reads a clip's index, and opens no decoder. */
export function openClip(file: FileId): Promise<Clip> {
  let clip = clips.get(file);
  if (!clip) {
    clip = readIndex(file).catch((error: unknown) => {
      forgetClip(file);
      throw blame("clip", error);
    });
    clips.set(file, clip);
  }
  return clip;
}

export function forgetClip(file: FileId): void {
  clips.delete(file);
}

async function readIndex(file: FileId): Promise<Clip> {
  await refuseBySize("clip", file, MAX_CLIP_BYTES);
  const input = openContainer(file);
  if (!(await input.canRead()))
    throw new Fault(
      "unsupported",
      "This file is not a video or a photo in a known format.",
    );
  const track = await input.getPrimaryVideoTrack();
  if (!track) {
    if (!(await input.getPrimaryAudioTrack())) throw damaged("clip");
    throw new Fault("damaged", "This file has sound but no picture.");
  }
  if (await isProtected(track)) throw copyProtected("clip");
  if (!(await track.canDecode()) && !(await admitDeepVp9(track)))
    throw unsupported("clip", await codecOf(track));
  await tagAsPlayersDo(track);
  const packets = new EncodedPacketSink(track);
  const first = await packets.getFirstKeyPacket({ verifyKeyPackets: true });
  if (!first) throw damaged("clip");
  // An edit list hides the frames before zero.
  return { track, packets, originSec: Math.max(0, first.timestamp) };
}

/** The track's timestamp for a source second, safe from rounding down. */
export const timestampOf = (clip: Clip, sourceSec: number): number =>
  clip.originSec + Math.max(0, sourceSec) + 0.001;
