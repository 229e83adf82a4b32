import { useCallback, useState } from "react";
import { useScene } from "@/hooks/useScene";
import type { Scene } from "@/mix/scene";
import type { Cut } from "@/mix/schema/cut";
import { toFrame } from "@/mix/time";
import { playback } from "@/store/playbackStore";

interface Editor {
  scene: Scene | null;
  /** The cut whose sheet is open. */
  selected: Cut | undefined;
  select(cut: Cut): void;
  deselect(): void;
}

export function useEditor(): Editor {
  const scene = useScene();
  const [selectedId, setSelectedId] = useState<string>();
  const select = useCallback((cut: Cut) => {
    setSelectedId(cut.id);
    void playback.pause();
    // Its middle shows the cut alone, clear of both transitions.
    void playback.seek(toFrame((cut.startSec + cut.endSec) / 2));
  }, []);
  return {
    scene,
    selected: scene?.cuts.find(({ id }) => id === selectedId),
    select,
    deselect: () => setSelectedId(undefined),
  };
}
