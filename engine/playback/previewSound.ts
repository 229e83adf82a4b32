import type { Scene } from "@/mix/scene";
import { renderSoundtrack, soundtrackKey } from "../audio/soundtrack";
import { ignore } from "../jobs/waiting";

/** Holds the one soundtrack that the preview plays. */
export class PreviewSound {
  private key: string | null = null;
  private sound: Promise<AudioBuffer> | null = null;

  suits(scene: Scene | null): boolean {
    return scene !== null && soundtrackKey(scene) === this.key;
  }

  /** Songs are decoded one at a time, however fast the window is dragged. */
  load(scene: Scene): Promise<AudioBuffer> {
    if (this.sound && this.suits(scene)) return this.sound;
    this.key = soundtrackKey(scene);
    const earlier = this.sound?.then(ignore, ignore) ?? Promise.resolve();
    const sound = earlier.then(() => {
      if (this.sound !== sound) throw new Error("Overtaken");
      return renderSoundtrack(scene);
    });
    sound.catch(() => this.sound === sound && this.release());
    return (this.sound = sound);
  }

  release(): void {
    this.key = null;
    this.sound = null;
  }
}
