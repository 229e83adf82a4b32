import type { PressableProps } from "react-native";

/** Phones press any focused control with the space bar by themselves. */
export const spacePress = (_props: PressableProps): object => ({});
