import type { Input } from "mediabunny";
import { Fault } from "@/mix/fault";
import { MAX_SONG_BYTES, MAX_SONG_SEC } from "@/mix/limits";
import {
  canDecode,
  codecOf,
  isProtected,
  openContainer,
} from "../media/container";
import {
  blame,
  copyProtected,
  damaged,
  refuseBySize,
  tooLarge,
  unsupported,
} from "../media/faults";
import { readWhole } from "../media/fileBytes";
import type { FileId, SongFacts } from "../protocol";

interface SongHeader extends SongFacts {
  codec: string;
  sampleRate: number;
  /** Without WebCodecs' word for it, only an attempt tells. */
  isKnownToDecode: boolean;
}

const TRIAL_SAMPLE_RATE = 8000;

export async function probeSong(file: FileId): Promise<SongFacts> {
  const { durationSec, title, isKnownToDecode } = await readSongHeader(file);
  if (!isKnownToDecode) await decodeSong(file, () => TRIAL_SAMPLE_RATE);
  return { durationSec, title };
}

/**
 * The whole song: drop it soon. Analysis, preview and export all come through
 * here, so they agree on where it starts, whatever its encoder's delay.
 */
export async function decodeSong(
  file: FileId,
  chooseRate: (ownRate: number) => number,
): Promise<AudioBuffer> {
  const { codec, sampleRate, isKnownToDecode } = await readSongHeader(file);
  const { buffer } = await readWhole(file);
  const context = new OfflineAudioContext(1, 1, chooseRate(sampleRate));
  return context.decodeAudioData(buffer).catch(() => {
    throw isKnownToDecode ? damaged("song") : unsupported("song", codec);
  });
}

async function readSongHeader(file: FileId): Promise<SongHeader> {
  await refuseBySize("song", file, MAX_SONG_BYTES);
  const input = openContainer(file);
  try {
    return await describe(input);
  } catch (error) {
    throw blame("song", error);
  } finally {
    input.dispose();
  }
}

async function describe(input: Input): Promise<SongHeader> {
  if (!(await input.canRead()))
    throw new Fault("unsupported", "This file is not a song in a known format.");
  const track = await input.getPrimaryAudioTrack();
  if (!track) {
    if (!(await input.getPrimaryVideoTrack())) throw damaged("song");
    throw new Fault("damaged", "This file has no sound.");
  }
  if (await isProtected(track)) throw copyProtected("song");
  const durationSec =
    (await track.getDurationFromMetadata()) ?? (await track.computeDuration());
  if (durationSec > MAX_SONG_SEC)
    throw tooLarge("song", `${MAX_SONG_SEC / 60} minutes`);
  if (durationSec <= 0) throw damaged("song");
  return {
    durationSec,
    title: (await input.getMetadataTags()).title?.trim() || null,
    codec: await codecOf(track),
    sampleRate: await track.getSampleRate(),
    isKnownToDecode: await canDecode(track),
  };
}
