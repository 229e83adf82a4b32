import { damaged, unsupported } from "../media/faults";
import { readWhole } from "../media/fileBytes";
import type { FileId, SongFacts } from "../protocol";
import { checkedLength, readSongHeader, type SongHeader } from "./songHeader";

const TRIAL_SAMPLE_RATE = 8000;

export async function probeSong(file: FileId): Promise<SongFacts> {
  const header = await readSongHeader(file);
  const durationSec =
    header.durationSec ??
    checkedLength((await decode(file, header, TRIAL_SAMPLE_RATE)).duration);
  return { durationSec, title: header.title };
}

/**
 * The whole song: drop it soon. Analysis, preview and export all come through
 * here, so they agree on where it starts, whatever its encoder's delay.
 */
export async function decodeSong(
  file: FileId,
  chooseRate: (ownRate: number | null) => number,
): Promise<AudioBuffer> {
  const header = await readSongHeader(file);
  return decode(file, header, chooseRate(header.sampleRate));
}

async function decode(
  file: FileId,
  { codec, durationSec }: SongHeader,
  sampleRate: number,
): Promise<AudioBuffer> {
  const { buffer } = await readWhole(file);
  const context = new OfflineAudioContext(1, 1, sampleRate);
  return context.decodeAudioData(buffer).catch(() => {
    throw durationSec ? damaged("song") : unsupported("song", codec);
  });
}
