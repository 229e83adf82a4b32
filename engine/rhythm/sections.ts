import type { Section } from "@/mix/schema/song";
import type { Bar } from "./bars";
import { mean, quantile } from "./series";

/** Bars from `from` up to but not including `to`. */
type Run = { from: number; to: number; full: boolean };

/** A bar is thin when its drive is this far under the song's loud bars, in decibels. */
const THIN_DB = -6;
/** What a change between thin and full must earn, in decibels summed over bars: a one-bar fill earns less. */
const SWITCH_COST = 5;
const CLEAR_DB = 4;
/** A drop comes in this much stronger than the bars before it, and about as strong as the song gets. */
const DROP_RISE_DB = 5;
const DROP_LEVEL_DB = -3;
const SHORTEST_DROP = 3;
const LONGEST_DROP = 32;
const LONGEST_BUILDUP = 8;
/** A build-up gains this much in treble or loudness. */
const BUILDUP_RISE_DB = 3;

const drive = (bar: Bar): number => (bar.bass + bar.loudness) / 2;

/** Splits the song into thin and full runs of bars, and names those that stand out. */
export function findSections(bars: Bar[]): Section[] {
  const runs = splitRuns(bars);
  if (runs.length < 2) return [];
  const section = (
    kind: Section["kind"],
    from: number,
    to: number,
  ): Section[] =>
    to > from
      ? [{ kind, start: bars[from]!.start, end: bars[to - 1]!.end }]
      : [];
  return runs.flatMap((run, i) => {
    const [before, after] = [runs[i - 1], runs[i + 1]];
    if (run.full)
      return before && isDrop(bars, before, run)
        ? section("drop", run.from, Math.min(run.to, run.from + LONGEST_DROP))
        : [];
    if (!after) return section("outro", run.from, run.to);
    const rise = isDrop(bars, run, after) ? buildupStart(bars, run) : run.to;
    return [
      ...section(before ? "break" : "intro", run.from, rise),
      ...section("buildup", rise, run.to),
    ];
  });
}

/** The best labelling of bars as thin or full, by a two-state Viterbi search. */
function splitRuns(bars: Bar[]): Run[] {
  let [thin, full] = [0, 0];
  const switches = bars.map((bar) => {
    const switched = {
      toThin: full - SWITCH_COST > thin,
      toFull: thin - SWITCH_COST > full,
    };
    const evidence = Math.max(
      -CLEAR_DB,
      Math.min(CLEAR_DB, drive(bar) - THIN_DB),
    );
    [thin, full] = [
      Math.max(thin, full - SWITCH_COST),
      Math.max(full, thin - SWITCH_COST) + evidence,
    ];
    return switched;
  });
  const runs: Run[] = [];
  for (
    let from = bars.length - 1, to = bars.length, isFull = full > thin;
    from >= 0;
    from--
  ) {
    if (from > 0 && !switches[from]![isFull ? "toFull" : "toThin"]) continue;
    runs.unshift({ from, to, full: isFull });
    [to, isFull] = [from, !isFull];
  }
  return runs;
}

function isDrop(bars: Bar[], before: Run, run: Run): boolean {
  const level = quantile(
    bars.slice(run.from, Math.min(run.to, run.from + 4)).map(drive),
    0.5,
  );
  const lead = mean(
    bars.slice(Math.max(before.from, run.from - 2), run.from).map(drive),
  );
  if (
    run.to - run.from < SHORTEST_DROP ||
    level < DROP_LEVEL_DB ||
    level - lead < DROP_RISE_DB
  )
    return false;
  // A band that comes in after a plain intro and plays on is starting a verse.
  return (
    before.from > 0 ||
    buildupStart(bars, before) < before.to ||
    run.to - run.from <= LONGEST_DROP / 2
  );
}

/** The first bar of the rise that ends the run, or the run's end if it does not rise. */
function buildupStart(bars: Bar[], { from, to }: Run): number {
  for (let length = LONGEST_BUILDUP; length >= 2; length /= 2) {
    if (to - length < from) continue;
    const levels = bars
      .slice(to - length, to)
      .map((bar) => (bar.treble + bar.loudness) / 2);
    const rise = (start: number, end: number): number =>
      mean(levels, (start + end) / 2, end) -
      mean(levels, start, (start + end) / 2);
    const startsRising =
      length < 4 || rise(0, length / 2) > BUILDUP_RISE_DB / 4;
    if (startsRising && rise(0, length) > BUILDUP_RISE_DB) return to - length;
  }
  return to;
}
