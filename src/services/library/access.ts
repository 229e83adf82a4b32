import {
  getPermissionsAsync,
  requestPermissionsAsync,
  type GranularPermission,
} from "expo-media-library";
import type { LibraryAccess } from "./types";

const asked = new Set<string>();

/**
 * Asks at most once a run. Android's prompt counts as leaving the app, so a
 * screen that reloads on return would otherwise prompt again and again.
 */
export async function requestLibraryAccess(
  kinds: GranularPermission[],
): Promise<LibraryAccess> {
  let answer = await getPermissionsAsync(false, kinds);
  if (!answer.granted && !asked.has(kinds.join())) {
    asked.add(kinds.join());
    answer = await requestPermissionsAsync(false, kinds);
  }
  if (!answer.granted) return "denied";
  return answer.accessPrivileges === "limited" ? "limited" : "all";
}
