import { totalFrames, type Scene } from "@/mix/scene";
import { toSeconds } from "@/mix/time";
import { decodeSong } from "./song";

const FADE_OUT_SEC = 1.5;
/** Just enough to keep a start in the middle of a wave from clicking. */
const FADE_IN_SEC = 0.002;

/** Scenes with the same key have the same soundtrack. */
export const soundtrackKey = (scene: Scene): string =>
  [scene.songId, scene.songStartSec, totalFrames(scene)].join();

/** The stretch of the song that lies under the mix and its outro, in stereo. */
export async function renderSoundtrack(scene: Scene): Promise<AudioBuffer> {
  const song = await decodeSong(scene.songId, (ownRate) =>
    ownRate === 44_100 ? ownRate : 48_000,
  );
  const { sampleRate } = song;
  const mixSec = toSeconds(totalFrames(scene));
  const startSec = Math.round(scene.songStartSec * sampleRate) / sampleRate;
  const endSec = Math.max(
    2 * FADE_IN_SEC,
    Math.min(mixSec, song.duration - startSec),
  );

  const length = Math.round(mixSec * sampleRate);
  const context = new OfflineAudioContext(2, length, sampleRate);
  const source = new AudioBufferSourceNode(context, { buffer: song });
  const volume = new GainNode(context);
  volume.gain
    .setValueAtTime(0, 0)
    .linearRampToValueAtTime(1, FADE_IN_SEC)
    .setValueAtTime(1, endSec - Math.min(FADE_OUT_SEC, endSec / 4))
    .linearRampToValueAtTime(0, endSec);
  source.connect(volume).connect(context.destination);
  source.start(0, startSec);
  return context.startRendering();
}
