import type { FontId } from "@/mix/labels/fonts";

/** tools/browser/grantFonts.ts names the same files for the command line. */
export const LETTER_FACES: Record<FontId, number> = {
  classic: require("@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf"),
  poster: require("@expo-google-fonts/anton/400Regular/Anton_400Regular.ttf"),
  serif: require("@expo-google-fonts/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf"),
  script: require("@expo-google-fonts/pacifico/400Regular/Pacifico_400Regular.ttf"),
  marker: require("@expo-google-fonts/permanent-marker/400Regular/PermanentMarker_400Regular.ttf"),
  round: require("@expo-google-fonts/fredoka/600SemiBold/Fredoka_600SemiBold.ttf"),
  comic: require("@expo-google-fonts/bangers/400Regular/Bangers_400Regular.ttf"),
  typed: require("@expo-google-fonts/courier-prime/700Bold/CourierPrime_700Bold.ttf"),
};
