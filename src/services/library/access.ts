import {
  getPermissionsAsync,
  requestPermissionsAsync,
  type GranularPermission,
} from "expo-media-library";
import type { LibraryAccess } from "./types";

export async function requestLibraryAccess(
  kinds: GranularPermission[],
): Promise<LibraryAccess> {
  // Asking again under limited access would open Android's chooser each time.
  const present = await getPermissionsAsync(false, kinds);
  const { granted, accessPrivileges } =
    present.granted || !present.canAskAgain
      ? present
      : await requestPermissionsAsync(false, kinds);
  if (!granted) return "denied";
  return accessPrivileges === "limited" ? "limited" : "all";
}
