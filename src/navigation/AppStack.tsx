import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useIsPhone } from "@/hooks/useIsPhone";
import { ExportScreen } from "@/screens/Export/ExportScreen";
import { HomeScreen } from "@/screens/Home/HomeScreen";
import { MediaPickerScreen } from "@/screens/MediaPicker/MediaPickerScreen";
import { OptionsScreen } from "@/screens/Options/OptionsScreen";
import { PreviewScreen } from "@/screens/Preview/PreviewScreen";
import { SongPickerScreen } from "@/screens/SongPicker/SongPickerScreen";
import type { Routes } from "./routes";

const Stack = createNativeStackNavigator<Routes>();

export function AppStack(): ReactElement {
  const orientation = useIsPhone() ? "portrait_up" : "default";
  return (
    // Screens fade, since the picture lies above them and could not slide along.
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: "fade", orientation }}
    >
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="MediaPicker" component={MediaPickerScreen} />
      <Stack.Screen name="SongPicker" component={SongPickerScreen} />
      <Stack.Screen name="Options" component={OptionsScreen} />
      <Stack.Screen name="Preview" component={PreviewScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
    </Stack.Navigator>
  );
}
