import { useEffect, useState } from "react";
import { Keyboard, useWindowDimensions } from "react-native";

/** How much of the window's bottom the keyboard covers, in points. */
export function useKeyboardHeight(): number {
  const window = useWindowDimensions();
  const [top, setTop] = useState(Keyboard.metrics()?.screenY ?? Infinity);
  useEffect(() => {
    // Only iOS tells in advance.
    const listeners = [
      ...(["keyboardWillShow", "keyboardDidShow"] as const).map((event) =>
        Keyboard.addListener(event, ({ endCoordinates }) =>
          setTop(endCoordinates.screenY),
        ),
      ),
      ...(["keyboardWillHide", "keyboardDidHide"] as const).map((event) =>
        Keyboard.addListener(event, () => setTop(Infinity)),
      ),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return Math.max(0, window.height - top);
}
