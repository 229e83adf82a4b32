import type { NavigationProp } from "@react-navigation/native";
import type { Mix } from "@/mix/schema/mix";
import type { Routes } from "./routes";

type Route = keyof Routes;

/** The steps up to where a mix stands, so that Back retraces them. */
export function stepsOf(
  { media, song, cuts, project }: Mix,
  whenReady: Route[] = [],
): Route[] {
  if (media.every((item) => item.missing)) return ["MediaPicker"];
  if (!song) return ["MediaPicker", "SongPicker"];
  const isPlanned = cuts.length > 0 && project.status !== "draft";
  const last: Route[] = isPlanned ? ["Preview"] : whenReady;
  return ["MediaPicker", "SongPicker", "Options", ...last];
}

/** Replaces whatever lies above Home with these screens. */
export function stackOnHome(
  navigation: Pick<NavigationProp<Routes>, "reset">,
  names: Route[],
): void {
  const routes = ["Home" as const, ...names].map((name) => ({ name }));
  navigation.reset({ index: names.length, routes });
}
