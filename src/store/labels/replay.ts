import { entranceFrames, spanOf, type FrameSpan } from "@/mix/labels/timing";
import { toFrame } from "@/mix/time";
import { engine } from "@/services/engine/engine";
import { useMixStore } from "../mixStore";
import { playback, usePlaybackStore } from "../playbackStore";
import { shownLabels, useLabelStore } from "./labelStore";

/** Time to see the label at rest, next to its entrance or exit. */
const REST = toFrame(0.4);
const PULSING = toFrame(2);

export type Moment = "entrance" | "exit" | "pulse";

/** Set while a replay that began from a pause is running. */
let stopWatching: (() => void) | null = null;

function endWatch(): void {
  stopWatching?.();
  stopWatching = null;
}

/** Pauses on `rest` once the frames have played, unless the person steps in. */
function pauseAfter({ end }: FrameSpan, rest: number): void {
  let last = -1;
  stopWatching = engine.events.on("playhead", ({ frame, status }) => {
    if (status === "paused") return last < 0 ? undefined : endWatch();
    const hasLooped = frame < last;
    last = frame;
    if (frame < end && !hasLooped) return;
    endWatch();
    void playback.pause();
    void playback.seek(rest);
  });
}

/** Plays one moment of a label's animation. */
export async function replay(id: string, moment: Moment): Promise<void> {
  const label = shownLabels().find((other) => other.id === id);
  if (!label) return;
  const span = spanOf(label, useMixStore.getState().mix.cuts);
  const length = entranceFrames(label, span);
  const arrival = span.start + length;
  const frames = {
    entrance: { start: span.start, end: arrival + REST },
    exit: { start: Math.max(arrival, span.end - length - REST), end: span.end },
    pulse: { start: arrival, end: Math.min(span.end, arrival + PULSING) },
  }[moment];

  const returnsToPause =
    stopWatching !== null || usePlaybackStore.getState().status === "paused";
  endWatch();
  if (returnsToPause) stopWatching = () => {};
  useLabelStore.setState({ isHeld: false });
  void playback.pause();
  await playback.seek(frames.start);
  endWatch();
  if (returnsToPause) pauseAfter(frames, arrival);
  await playback.play();
}
