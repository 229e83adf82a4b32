import { create } from "zustand";
import type { Size } from "@/mix/geometry";

/** In window points. */
export interface Rect extends Size {
  x: number;
  y: number;
}

interface StageState {
  /** Whether the current screen shows the picture. */
  isShown: boolean;
  /** Where the picture lies, or lay last. */
  rect: Rect | null;
  /**
   * Strips of the window to keep clear of. While it is set, the picture leaves
   * its place in the screen and takes the room between them.
   */
  inset: { top: number; bottom: number } | null;
}

export const useStageStore = create<StageState>(() => ({
  isShown: false,
  rect: null,
  inset: null,
}));
