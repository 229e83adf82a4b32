import { openURL } from "expo-linking";
import { addListener, initial, type Action } from "expo-quick-actions";

function follow(action?: Action): void {
  const link = action?.params?.href;
  if (typeof link === "string") void openURL(link);
}

/** Opens the link that a home-screen quick action carries. */
export function followQuickActions(): void {
  follow(initial);
  addListener(follow);
}
