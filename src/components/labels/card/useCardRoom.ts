import { useEffect, useState } from "react";
import { useWindowDimensions, type LayoutChangeEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStageStore } from "@/store/stageStore";
import { space } from "@/theme/theme";
import { useKeyboardHeight } from "./useKeyboardHeight";

interface CardRoom {
  /** Clear of the status bar and of a notch at the side. */
  margins: { marginTop: number; marginLeft: number; marginRight: number };
  /** Between the status bar and the keyboard, in points. */
  height: number;
  /** A phone on its side: there is room for a wide card, not for a tall one. */
  isFlat: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Has the picture fit itself between the card and the keyboard. */
export function useCardRoom(): CardRoom {
  const window = useWindowDimensions();
  const safe = useSafeAreaInsets();
  const [cardHeight, setCardHeight] = useState(0);
  const top = safe.top + space.xs;
  const bottom = Math.max(useKeyboardHeight(), safe.bottom) + space.sm;

  useEffect(() => {
    if (cardHeight)
      useStageStore.setState({
        inset: { top: top + cardHeight + space.sm, bottom },
      });
  }, [top, cardHeight, bottom]);
  useEffect(() => () => useStageStore.setState({ inset: null }), []);

  return {
    margins: {
      marginTop: top,
      marginLeft: safe.left + space.sm,
      marginRight: safe.right + space.sm,
    },
    height: window.height - top - bottom,
    isFlat: window.width >= 640 && window.height < 480,
    onLayout: ({ nativeEvent }) => setCardHeight(nativeEvent.layout.height),
  };
}
