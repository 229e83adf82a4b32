import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { followShortcuts } from "@/store/shortcut";
import { stackOnHome } from "./resumeMix";

/** For the component that draws the stack: its effects run once the stack is there. */
export function useShortcuts(): void {
  const navigation = useNavigation();
  useEffect(
    () => followShortcuts(() => stackOnHome(navigation, ["MediaPicker"])),
    [navigation],
  );
}
