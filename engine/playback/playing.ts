import { describeFrame } from "@/mix/frame/describeFrame";
import { totalFrames, type Scene } from "@/mix/scene";
import { FPS, toSeconds } from "@/mix/time";
import { unlessAborted } from "../jobs/waiting";
import type { Playhead } from "../protocol";
import type { Cue, Reel } from "../reel/reel";
import type { ReadAhead } from "./readAhead";
import type { Screen } from "./screen";
import type { SongClock } from "./songClock";

/** A frame reaches the glass about this long after it is drawn. */
const DISPLAY_DELAY_SEC = 0.016;
const PICTURE_WAIT_MS = 20;
const SOUND_WAIT_MS = 300;
/** A shorter wait is not worth a spinner. */
const QUIET_WAIT_MS = 150;
/** Past these, in frames, the sound stops to wait for the picture. */
const LATEST_CUT = 3;
const LONGEST_LAG = 15;
/** Seconds of the mix to have fetched. */
const FETCHED = { atStart: 0.5, afterStall: 2.5, playing: 20 };

/** What a stretch of playing works with. */
export interface Deck {
  scene: Scene;
  reel: Reel;
  screen: Screen;
  clock: SongClock;
  readAhead: ReadAhead;
  soundtrack(): Promise<AudioBuffer>;
  loops(): boolean;
  onPlayhead(playhead: Playhead): void;
}

const delay = (ms: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, ms));

/** Plays from a frame until the mix ends. Throws once `signal` aborts. */
export class Playing {
  private fetchedFrom: unknown;

  constructor(
    private readonly deck: Deck,
    private frame: number,
    private readonly signal: AbortSignal,
  ) {}

  async toEnd(): Promise<void> {
    const { clock, scene } = this.deck;
    if (!clock.isRunning) await this.load(FETCHED.atStart);
    for (let missingSince = null; ;) {
      await unlessAborted(this.signal, new Promise(requestAnimationFrame));
      const due = this.dueFrame();
      if (due >= totalFrames(scene)) return;
      if (due === this.frame) continue;
      const lag = await this.present(due);
      missingSince = lag === null ? (missingSince ?? due) : null;
      const late = Math.abs(due - (missingSince ?? due));
      if (late < LATEST_CUT && (lag ?? 0) < LONGEST_LAG) continue;
      clock.stop();
      this.frame = missingSince ?? due;
      missingSince = null;
      await this.load(FETCHED.afterStall);
    }
  }

  private dueFrame(): number {
    const { clock, scene, loops } = this.deck;
    const due = Math.floor((clock.now() + DISPLAY_DELAY_SEC) * FPS);
    const total = totalFrames(scene);
    const frame = loops() ? due % total : due;
    // The sound's latency and the clock's nudges never turn the picture back.
    const isBehind = frame < this.frame && this.frame - frame < total / 2;
    return frame < 0 || isBehind ? this.frame : frame;
  }

  /** Draws what has arrived in time. Gives its lag, or null for nothing. */
  private async present(frame: number): Promise<number | null> {
    const { scene, screen, readAhead, loops, onPlayhead } = this.deck;
    const description = describeFrame(scene, frame);
    const cue = this.cue(frame);
    await Promise.race([cue.exact, delay(PICTURE_WAIT_MS)]);
    this.signal.throwIfAborted();
    const { pictures, lag } = cue.take();
    if (!pictures) return null;
    await screen.draw(scene, frame, description, pictures);
    this.signal.throwIfAborted();
    this.frame = frame;
    if (lag === 0) onPlayhead({ frame, status: "playing" });

    const cut = description.shots[0]?.cut;
    if (cut !== this.fetchedFrom)
      void readAhead.fetch(scene, frame, FETCHED.playing, loops());
    this.fetchedFrom = cut;
    return lag;
  }

  /** Gathers sound and pictures, then starts the clock. */
  private async load(fetchedSec: number): Promise<void> {
    const { scene, clock, readAhead, loops, onPlayhead } = this.deck;
    const { frame } = this;
    const cue = this.cue(frame);
    const gathered = Promise.all([
      this.deck.soundtrack(),
      Promise.race([clock.wake(), delay(SOUND_WAIT_MS)]),
      readAhead.fetch(scene, frame, fetchedSec, loops()),
      cue.exact,
      cue.next,
    ]);
    const spinner = setTimeout(
      () => onPlayhead({ frame, status: "loading" }),
      QUIET_WAIT_MS,
    );
    const [sound] = await unlessAborted(this.signal, gathered).finally(() =>
      clearTimeout(spinner),
    );
    await this.present(frame);
    clock.start(sound, toSeconds(frame));
  }

  private cue(frame: number): Cue {
    const { scene, reel, screen, loops } = this.deck;
    const { shots } = describeFrame(scene, frame);
    return reel.cue(shots, screen.size, loops() ? "looping" : "to-end");
  }
}
