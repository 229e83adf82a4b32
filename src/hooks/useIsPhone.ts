import { useWindowDimensions } from "react-native";

const TABLET_SIDE = 600;

/** A phone stays a phone when it is turned. */
export function useIsPhone(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) < TABLET_SIDE;
}
