import type { Mix } from "../schema/mix";
import type { BeatMap } from "../schema/song";
import { TIERS, type Tier } from "../tiers";
import { bestOf, nearest } from "./lists";

/** The stretch of the song that a mix uses, in seconds. */
export interface SongStretch {
  startSec: number;
  lengthSec: number;
}

/** A drop hits hardest after a little anticipation: this share of the mix. */
const DROP_PLACE = 0.25;
const LONGEST_WAIT_SEC = 16;

export const mixLengthSec = ({ song, project }: Mix, tier: Tier): number =>
  Math.min(
    song?.durationSec ?? 0,
    project.exportLengthSec,
    TIERS[tier].maxLengthSec,
  );

/** The downbeats that leave room for the mix. Without one, the song's start. */
export function possibleStarts(beatMap: BeatMap, spareSec: number): number[] {
  const starts = beatMap.downbeats.filter((time) => time <= spareSec);
  return starts.length > 0 ? starts : [0];
}

export function songStretch(
  mix: Mix,
  beatMap: BeatMap,
  tier: Tier,
): SongStretch {
  const lengthSec = mixLengthSec(mix, tier);
  const spareSec = (mix.song?.durationSec ?? 0) - lengthSec;
  const starts = possibleStarts(beatMap, spareSec);
  const chosen = mix.project.songStartSec;
  const startSec =
    chosen === null
      ? bestOf(starts, (start, bar) => appeal(beatMap, bar, start, lengthSec))
      : starts[nearest(starts, chosen)]!;
  return { startSec, lengthSec };
}

/** How good a mix that starts on this bar would be. */
function appeal(
  { downbeats, barEnergy, sections }: BeatMap,
  bar: number,
  startSec: number,
  lengthSec: number,
): number {
  const endSec = startSec + lengthSec;
  let energy = 0;
  for (let i = bar; (downbeats[i] ?? endSec) < endSec; i++) {
    const barEnd = Math.min(endSec, downbeats[i + 1] ?? endSec);
    energy += ((barEnergy[i] ?? 0) * (barEnd - downbeats[i]!)) / lengthSec;
  }
  const idealWait = Math.min(DROP_PLACE * lengthSec, LONGEST_WAIT_SEC);
  const drops = sections
    .filter(({ kind }) => kind === "drop")
    .map(({ start }) => start - startSec)
    .filter((wait) => wait >= 0 && wait < lengthSec)
    .map((wait) => 2 - (1.5 * Math.abs(wait - idealWait)) / lengthSec ** 0.7);
  const drop = Math.max(0, ...drops.map((worth) => Math.max(worth, 1)));
  const rise = (barEnergy[bar] ?? 0) - (barEnergy[bar - 1] ?? 0);
  const opensPhrase = phraseBar(downbeats, sections, bar) % 4 === 0;
  return energy + drop + 0.05 * Math.min(rise, 0.3) + (opensPhrase ? 0.02 : 0);
}

/** Bars since the last start or end of a section, or else since the first bar. */
export function phraseBar(
  downbeats: number[],
  sections: BeatMap["sections"],
  bar: number,
): number {
  const turns = sections
    .flatMap(({ start, end }) => [start, end])
    .map((time) => nearest(downbeats, time))
    .filter((turn) => turn <= bar);
  return bar - Math.max(0, ...turns);
}
