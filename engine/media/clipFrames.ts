import { VideoSampleSink, type VideoSample } from "mediabunny";
import pLimit from "p-limit";
import { ignore, unlessAborted, unlessStalled } from "../jobs/waiting";
import type { FileId } from "../protocol";
import { openClip, timestampOf } from "./clip";
import { blame, damaged } from "./faults";
import { isReading } from "./fileBytes";

export const MAX_DECODERS = 3;

const decoders = pLimit(MAX_DECODERS);

/** Waits for a free decoder, and resolves to the way to give it back. */
export const claimDecoder = (): Promise<() => void> =>
  new Promise((claimed) => void decoders(() => new Promise<void>(claimed)));

/**
 * The frame that shows at each of `times`, which are source seconds in rising
 * order. The caller closes each sample. One of the few decoders is held until
 * the loop ends or `signal` aborts, so do not nest two loops.
 */
export async function* framesAt(
  file: FileId,
  times: number[],
  signal: AbortSignal = new AbortController().signal,
): AsyncGenerator<VideoSample, void> {
  const clip = await openClip(file);
  const release = await claimDecoder();
  if (signal.aborted) release();
  signal.throwIfAborted();
  const samples = new VideoSampleSink(clip.track).samplesAtTimestamps(
    times.map((time) => timestampOf(clip, time)),
  );
  const close = (): void => void samples.return().then(release, ignore);
  signal.addEventListener("abort", close);
  try {
    for (let i = 0; i < times.length; i++) {
      const { value } = await unlessAborted(
        signal,
        unlessStalled("video decoder", samples.next(), isReading),
      );
      if (!value) throw damaged("clip");
      yield value;
    }
  } catch (error) {
    signal.throwIfAborted();
    throw blame("clip", error);
  } finally {
    signal.removeEventListener("abort", close);
    close();
  }
}

/** The caller closes the sample. */
export async function frameAt(
  file: FileId,
  sourceSec: number,
): Promise<VideoSample> {
  for await (const sample of framesAt(file, [sourceSec])) return sample;
  throw damaged("clip");
}
