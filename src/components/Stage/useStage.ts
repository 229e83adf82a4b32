import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import type { RefObject } from "react";
import { useWindowDimensions, type View } from "react-native";
import { aspectOf, fitInside } from "@/mix/geometry";
import { useMixStore } from "@/store/mixStore";
import { useStageStore, type Rect } from "@/store/stageStore";
import { space } from "@/theme/theme";

interface StagePlace {
  placeholder: RefObject<View | null>;
  measure: () => void;
  rect: Rect | null;
}

/** Whole points, so that the page is not resampled. */
function centredIn(room: Rect, aspect: number): Rect {
  const { width, height } = fitInside(aspect, room);
  return {
    x: Math.round(room.x + (room.width - width) / 2),
    y: Math.round(room.y + (room.height - height) / 2),
    width: Math.round(width),
    height: Math.round(height),
  };
}

export function useStage(isFocused: boolean): StagePlace {
  const placeholder = useRef<View>(null);
  const [room, setRoom] = useState<Rect | null>(null);
  const format = useMixStore((state) => state.mix.project.format);
  const inset = useStageStore((state) => state.inset);
  const window = useWindowDimensions();

  const measure = useCallback(() => {
    placeholder.current?.measureInWindow((x, y, width, height) => {
      if (width && height) setRoom({ x, y, width, height });
    });
  }, []);
  // A centred column moves when the window changes, yet has no new layout.
  useEffect(measure, [measure, window, isFocused]);

  const rect = useMemo(() => {
    const free = inset && {
      x: space.sm,
      y: inset.top,
      width: window.width - 2 * space.sm,
      height: Math.max(1, window.height - inset.top - inset.bottom),
    };
    const within = free ?? room;
    return within && centredIn(within, aspectOf(format));
  }, [inset, room, format, window.width, window.height]);

  useEffect(() => {
    if (isFocused && rect) useStageStore.setState({ rect });
  }, [isFocused, rect]);

  useEffect(() => {
    if (!isFocused) return;
    useStageStore.setState({ isShown: true });
    return () => useStageStore.setState({ isShown: false });
  }, [isFocused]);

  return { placeholder, measure, rect };
}
