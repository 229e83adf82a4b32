import type { KeyboardEvent } from "react";
import type { PressableProps } from "react-native";

/** react-native-web lets the space bar press buttons, but no other role. */
export const spacePress = ({ role = "button" }: PressableProps): object =>
  role === "button"
    ? {}
    : {
        onKeyDown: (event: KeyboardEvent<HTMLElement>) => {
          if (event.key !== " " || event.target !== event.currentTarget) return;
          event.preventDefault();
          if (!event.repeat) event.currentTarget.click();
        },
      };
