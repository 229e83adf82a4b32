import type { ViewStyle } from "react-native";
import type { Rect } from "@/store/stageStore";

export const placeAt = ({ x, y, width, height }: Rect): ViewStyle => ({
  position: "absolute",
  left: x,
  top: y,
  width,
  height,
});
