import type { BeatMap } from "../schema/song";

/** A silence of more beats than this would freeze one shot on the screen. */
const LONGEST_REST = 4;

/** Keeps the beat going through the song's beatless gaps and its tail. */
export function carryPulse(beatMap: BeatMap, durationSec: number): BeatMap {
  const period = 60 / beatMap.bpm;
  const heard = beatMap.beats.length > 0 ? beatMap.beats : [0];
  const beats = heard.flatMap((beat, index) => {
    const next = heard[index + 1];
    const rest = (next ?? durationSec) - beat;
    const count = Math.round(rest / period);
    if (count <= LONGEST_REST) return [beat];
    const step = next === undefined ? period : rest / count;
    return Array.from({ length: count }, (_, i) => beat + i * step);
  });
  return { ...beatMap, beats };
}
