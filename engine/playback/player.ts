import { asFault, Fault } from "@/mix/fault";
import { describeFrame } from "@/mix/frame/describeFrame";
import { clamp } from "@/mix/math";
import { totalFrames, type Scene } from "@/mix/scene";
import type { Label } from "@/mix/schema/label";
import { host } from "../bridge/host";
import { ignore } from "../jobs/waiting";
import type { FileId, LabelBounds, Playhead } from "../protocol";
import { Reel } from "../reel/reel";
import { Playing } from "./playing";
import { PreviewSound } from "./previewSound";
import { ReadAhead } from "./readAhead";
import { Screen } from "./screen";
import { SongClock } from "./songClock";

const FETCHED_WHILE_PAUSED_SEC = 6;

/**
 * The preview. Each call only notes what is wanted and asks for a turn. Turns
 * run one at a time, and one that has been overtaken is skipped.
 */
export class Player {
  private scene: Scene | null = null;
  private frame = 0;
  private isPlaying = false;
  private loops = false;
  private jobs = 0;

  private reel: Reel | null = null;
  private readonly screen = new Screen(() => this.redraw());
  private readonly clock = new SongClock();
  private readonly sound = new PreviewSound();
  private readonly readAhead = new ReadAhead();
  private turns: Promise<unknown> = Promise.resolve();
  private drawn = Promise.resolve();
  private turn = new AbortController();

  constructor() {
    addEventListener("resize", () => this.redraw());
    document.addEventListener("visibilitychange", () => {
      if (document.hidden && this.isPlaying) this.pause().catch(ignore);
    });
  }

  show(scene: Scene | null): Promise<void> {
    this.scene = scene;
    if (!this.sound.suits(scene)) this.clock.stop();
    if (!scene) this.halt();
    return this.refresh();
  }

  async setLabels(
    labels: Label[],
    heldId: string | null,
  ): Promise<LabelBounds[]> {
    this.screen.heldId = heldId;
    const bounds = await this.screen.labels.prepare(labels);
    if (!this.isPlaying) this.redraw();
    return bounds;
  }

  seek(frame: number): Promise<void> {
    this.frame = frame;
    this.clock.stop();
    return this.refresh();
  }

  async play(): Promise<void> {
    if (!this.scene || this.isPlaying) return;
    if (this.frame >= totalFrames(this.scene) - 1) this.frame = 0;
    this.isPlaying = true;
    void this.clock.wake();
    await this.refresh();
  }

  pause(): Promise<void> {
    this.halt();
    return this.refresh();
  }

  setLoop(loops: boolean): void {
    this.loops = loops;
    this.clock.setLoop(loops);
  }

  async still(): Promise<string> {
    if (!this.scene) throw new Fault("missing", "No mix is shown.");
    await this.refresh();
    return this.screen.toPng();
  }

  /** Pauses, and leaves the decoders to `job` for as long as it runs. */
  async standAside<Result>(job: () => Promise<Result>): Promise<Result> {
    this.jobs++;
    this.pause().catch(ignore);
    return job().finally(() => this.jobs--);
  }

  /** Drops what was decoded from a file whose contents have changed. */
  forget(file: FileId): void {
    if (file === this.scene?.songId) this.sound.release();
    if (!this.scene?.media.some(({ id }) => id === file)) return;
    this.turns = this.turns.then(() => this.reel?.close());
    this.redraw();
  }

  private redraw(): void {
    this.refresh().catch((error: unknown) => this.fail(error));
  }

  /** Resolves once this turn, or the one that overtook it, has drawn. */
  private refresh(): Promise<void> {
    this.turn.abort();
    this.readAhead.stop();
    this.turn = new AbortController();
    const { signal } = this.turn;
    const turn = this.turns.then(() => this.takeTurn(signal));
    this.turns = turn.then(() => this.carryOn(signal), ignore);
    this.drawn = turn.then((hasDrawn) => (hasDrawn ? undefined : this.drawn));
    return this.drawn;
  }

  private async takeTurn(signal: AbortSignal): Promise<boolean> {
    if (signal.aborted) return false;
    try {
      await this.drawExactly(signal);
      return true;
    } catch (error) {
      if (signal.aborted) return false;
      this.halt();
      throw error;
    }
  }

  /** Goes on when overtaken, or a finger that scrubs would see nothing. */
  private async drawExactly(signal: AbortSignal): Promise<void> {
    const { scene, screen } = this;
    if (!scene) return this.release();
    const frame = clamp(Math.round(this.frame), 0, totalFrames(scene) - 1);
    this.frame = frame;
    const reel = (this.reel ??= new Reel(scene));
    reel.load(scene);
    const description = describeFrame(scene, frame);
    const prepared = screen.prepare(scene, this.isPlaying);
    const ahead = this.clock.isRunning ? "looping" : "none";
    const cue = reel.cue(description.shots, screen.size, ahead);
    await Promise.all([prepared, cue.exact]);
    await screen.draw(scene, frame, description, cue.take().pictures!);
    if (this.jobs > 0) reel.rest();
    if (!signal.aborted)
      this.tell({ frame, status: this.isPlaying ? "playing" : "paused" });
  }

  private async carryOn(signal: AbortSignal): Promise<void> {
    const { scene, reel, screen, clock, readAhead, frame, loops } = this;
    if (signal.aborted || !scene || !reel) return;
    const soundtrack = (): Promise<AudioBuffer> => this.sound.load(scene);
    if (!this.isPlaying) {
      if (this.jobs > 0) return;
      soundtrack().catch(ignore);
      return void readAhead.fetch(
        scene,
        frame,
        FETCHED_WHILE_PAUSED_SEC,
        loops,
      );
    }
    const deck = {
      scene,
      reel,
      screen,
      clock,
      readAhead,
      soundtrack,
      loops: () => this.loops,
      onPlayhead: (playhead: Playhead) => this.tell(playhead),
    };
    try {
      await new Playing(deck, frame, signal).toEnd();
      this.frame = totalFrames(scene) - 1;
      this.halt();
      this.redraw();
    } catch (error) {
      if (!signal.aborted) this.fail(error);
    }
  }

  private tell(playhead: Playhead): void {
    this.frame = playhead.frame;
    void host.playhead(playhead);
  }

  private halt(): void {
    if (this.isPlaying) this.tell({ frame: this.frame, status: "paused" });
    this.isPlaying = false;
    this.clock.sleep();
  }

  private fail(error: unknown): void {
    this.halt();
    this.reel?.rest();
    void host.previewFailed(asFault(error).message);
  }

  private release(): void {
    this.reel?.close();
    this.reel = null;
    this.sound.release();
    this.screen.clear();
  }
}
