import type { BeatMap } from "@/mix/schema/song";
import { measureAttacks } from "./attacks";
import { measureBars } from "./bars";
import { detectBeats } from "./detector";
import { measureFeatures } from "./features";
import { refineBeats } from "./refineBeats";
import { findSections } from "./sections";
import {
  FRAME_RATE,
  SAMPLE_RATE,
  mean,
  peak,
  power,
  quantile,
  steps,
} from "./series";
import { trackBars } from "./trackBars";
import { trackBeats } from "./trackBeats";
import { runWork, stage, type Work } from "./work";

export const RHYTHM_SAMPLE_RATE = SAMPLE_RATE;

const WAVEFORM_POINTS = 200;
const EVEN_GRID_BPM = 120;
const FEWEST_BEATS = 8;
const CLEAR_STRENGTH = 0.3;

type Pulse = Pick<BeatMap, "bpm" | "beats" | "downbeats" | "hasClearBeat">;

/**
 * Finds the beats, bars and sections of a song, given as one channel at `RHYTHM_SAMPLE_RATE`.
 * `onProgress` is awaited about every 30 ms, and may throw to cancel.
 */
export function analyseRhythm(
  mono: Float32Array,
  onProgress: (fraction: number) => Promise<void>,
): Promise<BeatMap> {
  return runWork(analyse(mono), onProgress);
}

function* analyse(mono: Float32Array): Work<BeatMap> {
  const duration = mono.length / SAMPLE_RATE;
  const { timbre, channels } = yield* stage(0, 0.45, measureFeatures(mono));
  const pulse =
    (yield* stage(0.45, 1, findPulse(mono, channels))) ?? evenGrid(duration);
  const bars = measureBars(pulse.downbeats, duration, timbre);
  return {
    ...pulse,
    sections: pulse.hasClearBeat ? findSections(bars) : [],
    waveform: waveform(mono, duration),
    barEnergy: bars.map((bar) => bar.energy),
  };
}

function* findPulse(
  mono: Float32Array,
  channels: Float32Array[],
): Work<Pulse | null> {
  const activations = yield* stage(0, 0.7, detectBeats(channels));
  const rough = yield* stage(0.7, 0.9, trackBeats(activations.beat));
  const strengths = rough.map((time) =>
    peak(
      activations.beat,
      Math.round(time * FRAME_RATE) - 1,
      Math.round(time * FRAME_RATE) + 2,
    ),
  );
  if (rough.length < FEWEST_BEATS || quantile(strengths, 0.6) < CLEAR_STRENGTH)
    return null;
  const attacks = yield* stage(0.9, 1, measureAttacks(mono));
  const beats = refineBeats(rough, strengths, attacks)
    .filter((time) => time > -0.02 && time < mono.length / SAMPLE_RATE)
    .map((time) => Math.max(0, time));
  const downbeats = trackBars(beats, activations.downbeat).map(
    (index) => beats[index]!,
  );
  return { bpm: tempo(beats), beats, downbeats, hasClearBeat: true };
}

/** The mean tempo of the beats near the median length. */
function tempo(beats: number[]): number {
  const lengths = steps(beats);
  const median = quantile(lengths, 0.5);
  return (
    60 / mean(lengths.filter((length) => Math.abs(length / median - 1) < 0.08))
  );
}

function evenGrid(duration: number): Pulse {
  const period = 60 / EVEN_GRID_BPM;
  const beats = Array.from(
    { length: Math.max(1, Math.ceil(duration / period)) },
    (_, i) => i * period,
  );
  return {
    bpm: EVEN_GRID_BPM,
    beats,
    downbeats: beats.filter((_, i) => i % 4 === 0),
    hasClearBeat: false,
  };
}

function waveform(mono: Float32Array, duration: number): number[] {
  const step = duration / WAVEFORM_POINTS;
  const levels = Array.from({ length: WAVEFORM_POINTS }, (_, i) =>
    Math.sqrt(power(mono, i * step, (i + 1) * step)),
  );
  const loudest = peak(levels) || 1;
  return levels.map((level) => level / loudest);
}
