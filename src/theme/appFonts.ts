import { HEADING_FONT } from "./theme";

export const APP_FONTS: Record<string, number> = {
  [HEADING_FONT]: require("@expo-google-fonts/space-grotesk/700Bold/SpaceGrotesk_700Bold.ttf"),
  MaterialDesignIcons: require("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf"),
};
