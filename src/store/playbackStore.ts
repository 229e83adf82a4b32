import { create } from "zustand";
import type { Playhead } from "@engine/protocol";
import { asFault } from "@/mix/fault";
import { clamp } from "@/mix/math";
import { totalFrames, type Scene } from "@/mix/scene";
import { engine } from "@/services/engine/engine";
import { useSceneStore } from "./sceneStore";
import { useStageStore } from "./stageStore";

interface PlaybackState extends Playhead {
  loops: boolean;
  /** Why the preview has stopped, if it failed. */
  problem: string | null;
}

export const usePlaybackStore = create<PlaybackState>(() => ({
  frame: 0,
  status: "paused",
  loops: true,
  problem: null,
}));

const { setState, getState } = usePlaybackStore;

/** While a seek is under way, the engine's playhead trails the finger. */
let seeksUnderWay = 0;

async function reporting(call: Promise<void>): Promise<void> {
  try {
    await call;
  } catch (error) {
    const { code, message } = asFault(error);
    if (code !== "cancelled") setState({ problem: message, status: "paused" });
  }
}

const stagedScene = (): Scene | null =>
  useStageStore.getState().isShown ? useSceneStore.getState().scene : null;

export const playback = {
  play(): Promise<void> {
    setState({ problem: null });
    return reporting(engine.api.play());
  },

  pause: (): Promise<void> => reporting(engine.api.pause()),

  async seek(wanted: number): Promise<void> {
    const scene = stagedScene();
    if (!scene) return;
    const frame = clamp(Math.round(wanted), 0, totalFrames(scene) - 1);
    setState({ frame });
    seeksUnderWay++;
    await reporting(engine.api.seek(frame));
    seeksUnderWay--;
  },

  setLoop(loops: boolean): Promise<void> {
    setState({ loops });
    return reporting(engine.api.setLoop(loops));
  },

  /** Gives the engine the scene afresh, as after a failure or a restart. */
  async reload(): Promise<void> {
    const { frame, loops } = getState();
    setState({ problem: null, status: "paused" });
    await Promise.all([
      playback.setLoop(loops),
      reporting(engine.api.show(stagedScene())),
      playback.seek(frame),
    ]);
  },
};

/** Keeps the engine's scene and this store in step with each other. */
export function keepPreviewInStep(): void {
  let shown: Scene | null = null;
  const show = (): void => {
    if (shown === stagedScene()) return;
    shown = stagedScene();
    setState({ problem: null });
    void reporting(engine.api.show(shown));
  };
  useSceneStore.subscribe(show);
  useStageStore.subscribe(show);
  engine.events.on("started", () => void playback.reload());
  engine.events.on("playhead", ({ frame, status }) =>
    setState(seeksUnderWay ? { status } : { frame, status }),
  );
  engine.events.on("previewFailed", (problem) =>
    setState({ problem, status: "paused" }),
  );
}
