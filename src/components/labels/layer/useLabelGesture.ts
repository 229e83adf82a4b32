import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import type { Size } from "@/mix/geometry";
import type { Guides } from "@/mix/labels/gesture";
import { LabelTouch } from "@/store/labels/touch";

interface LabelGesture {
  gesture: PanGesture;
  /** null unless a label is being moved. */
  guides: Guides | null;
}

/** One recogniser reports every finger, so drag, pinch and turn never compete. */
export function useLabelGesture(picture: Size): LabelGesture {
  const [guides, setGuides] = useState<Guides | null>(null);
  const touch = useRef<LabelTouch | null>(null);
  const end = useCallback(() => {
    touch.current?.end();
    touch.current = null;
  }, []);
  useEffect(() => end, [end]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onTouchesDown(({ changedTouches }) => {
          touch.current ??= new LabelTouch(picture, setGuides);
          touch.current.press(changedTouches);
        })
        .onTouchesMove(({ changedTouches }) =>
          touch.current?.move(changedTouches),
        )
        .onTouchesUp(({ changedTouches }) =>
          touch.current?.lift(changedTouches),
        )
        .onFinalize(end),
    [picture, end],
  );

  return { gesture, guides };
}
