import { create } from "zustand";
import type { Playhead } from "@engine/protocol";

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
