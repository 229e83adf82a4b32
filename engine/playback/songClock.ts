import { ignore } from "../jobs/waiting";

declare global {
  interface Navigator {
    audioSession?: { type: string };
  }
}

/** Time for the audio thread to hear of a start, so that it is exact. */
const START_DELAY_SEC = 0.03;
/** The audio clock moves in steps, so each reading only nudges this one. */
const NUDGE = 0.1;

const wallSec = (): number => performance.now() / 1000;

/**
 * Plays the soundtrack and tells the mix time that is being heard. While the
 * sound cannot start, it goes by the wall clock.
 */
export class SongClock {
  private context: AudioContext | null = null;
  private node: AudioBufferSourceNode | null = null;
  private sound: AudioBuffer | null = null;
  private loops = false;
  /** Where mix time 0 lies on each of the two clocks. */
  private wallOrigin = 0;
  private audioOrigin = 0;
  private lastAudioTime = 0;

  get isRunning(): boolean {
    return this.sound !== null;
  }

  /** Asks for sound. The answer may never come, so do not rely on it. */
  wake(): Promise<void> {
    // Otherwise an iPhone's silent switch mutes the preview.
    if (navigator.audioSession) navigator.audioSession.type = "playback";
    if (!this.context) {
      this.context = new AudioContext();
      this.context.onstatechange = () => this.rejoin();
    }
    return this.context.resume().catch(ignore);
  }

  /** Lets go of the audio hardware. */
  sleep(): void {
    this.stop();
    this.context?.close().catch(ignore);
    this.context = null;
  }

  start(sound: AudioBuffer, atSec: number): void {
    this.stop();
    this.sound = sound;
    this.wallOrigin = wallSec() - atSec;
    const { context } = this;
    if (context?.state !== "running") return;
    const when = context.currentTime + START_DELAY_SEC;
    this.node = new AudioBufferSourceNode(context, {
      buffer: sound,
      loop: this.loops,
    });
    this.node.connect(context.destination);
    this.node.start(when, Math.max(0, atSec));
    this.audioOrigin = when - atSec;
    this.wallOrigin += START_DELAY_SEC + latencyOf(context);
  }

  stop(): void {
    this.node?.stop();
    this.node?.disconnect();
    this.node = null;
    this.sound = null;
  }

  setLoop(loops: boolean): void {
    this.loops = loops;
    if (this.node) this.node.loop = loops;
  }

  /** Seconds. Just after a start, it lies a little before the start. */
  now(): number {
    this.followSound();
    const lap = this.sound?.duration ?? Infinity;
    while (this.loops && wallSec() - this.wallOrigin >= lap) {
      this.wallOrigin += lap;
      this.audioOrigin += lap;
    }
    return wallSec() - this.wallOrigin;
  }

  private followSound(): void {
    const { context, node } = this;
    if (!context || !node || context.currentTime === this.lastAudioTime) return;
    this.lastAudioTime = context.currentTime;
    const heard = context.currentTime - latencyOf(context) - this.audioOrigin;
    this.wallOrigin += NUDGE * (wallSec() - heard - this.wallOrigin);
  }

  /** Sound that is allowed late, or returns after a call, joins the picture. */
  private rejoin(): void {
    if (this.sound) this.start(this.sound, this.now());
  }
}

/** Safari before 18.4 does not tell the output's own latency. */
const latencyOf = (context: AudioContext): number =>
  context.baseLatency + (context.outputLatency ?? 0);
