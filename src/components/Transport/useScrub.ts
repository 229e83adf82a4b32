import { useMemo, useRef, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { clamp } from "@/mix/math";
import { playback, usePlaybackStore } from "@/store/playbackStore";

/** A finger this far above or below the bar moves frame by frame. */
const FINE_DISTANCE = 48;
const FINE_FRAMES_PER_POINT = 0.2;

interface Scrub {
  gesture: PanGesture;
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useScrub(frames: number): Scrub {
  const [width, setWidth] = useState(0);
  const drag = useRef({ frame: 0, x: 0, resumes: false });

  const gesture = useMemo(() => {
    const moveTo = (frame: number, x: number): void => {
      drag.current = { ...drag.current, frame: clamp(frame, 0, frames), x };
      void playback.seek(frame);
    };
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(({ x }) => {
        drag.current.resumes = usePlaybackStore.getState().status !== "paused";
        void playback.pause();
        moveTo((x / width) * frames, x);
      })
      .onUpdate(({ x, translationY }) => {
        const isFine = Math.abs(translationY) > FINE_DISTANCE;
        const speed = isFine ? FINE_FRAMES_PER_POINT : frames / width;
        moveTo(drag.current.frame + (x - drag.current.x) * speed, x);
      })
      .onFinalize(() => {
        if (drag.current.resumes) void playback.play();
      });
  }, [frames, width]);

  return {
    gesture,
    width,
    onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width),
  };
}
