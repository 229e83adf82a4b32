import { fontFileId, type FaceId } from "@/mix/labels/fonts";
import type { EngineClient } from "@/services/engine/engineClient";

/** The files that src/services/labelFonts bundles with the app. */
const FILES: Record<FaceId, string> = {
  classic: "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf",
  poster: "@expo-google-fonts/anton/400Regular/Anton_400Regular.ttf",
  serif:
    "@expo-google-fonts/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf",
  script: "@expo-google-fonts/pacifico/400Regular/Pacifico_400Regular.ttf",
  marker:
    "@expo-google-fonts/permanent-marker/400Regular/PermanentMarker_400Regular.ttf",
  round: "@expo-google-fonts/fredoka/600SemiBold/Fredoka_600SemiBold.ttf",
  comic: "@expo-google-fonts/bangers/400Regular/Bangers_400Regular.ttf",
  typed: "@expo-google-fonts/courier-prime/700Bold/CourierPrime_700Bold.ttf",
  emoji:
    "@fontsource/noto-color-emoji/files/noto-color-emoji-emoji-400-normal.woff2",
};

/** Lets an engine that is hosted by Node read the labels' fonts. */
export function grantFonts(client: EngineClient): void {
  for (const [face, file] of Object.entries(FILES))
    client.grant(fontFileId(face as FaceId), require.resolve(file));
}
