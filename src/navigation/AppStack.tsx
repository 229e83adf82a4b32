import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { AnalysisScreen } from "@/screens/Analysis/AnalysisScreen";
import { useIsPhone } from "@/hooks/useIsPhone";
import { EditorScreen } from "@/screens/Editor/EditorScreen";
import { ExportScreen } from "@/screens/Export/ExportScreen";
import { HomeScreen } from "@/screens/Home/HomeScreen";
import { MediaPickerScreen } from "@/screens/MediaPicker/MediaPickerScreen";
import { OptionsScreen } from "@/screens/Options/OptionsScreen";
import { PreviewScreen } from "@/screens/Preview/PreviewScreen";
import { ProjectsScreen } from "@/screens/Projects/ProjectsScreen";
import { LicencesScreen } from "@/screens/Settings/LicencesScreen";
import { SettingsScreen } from "@/screens/Settings/SettingsScreen";
import { SongPickerScreen } from "@/screens/SongPicker/SongPickerScreen";
import type { Routes } from "./routes";
import { useShortcuts } from "./useShortcuts";

const Stack = createNativeStackNavigator<Routes>();

export function AppStack(): ReactElement {
  const orientation = useIsPhone() ? "portrait_up" : "default";
  useShortcuts();
  return (
    // Screens fade, since the picture lies above them and could not slide along.
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: "fade",
        orientation,
        // On iOS 26, any sideways drag would go back, on a slider too.
        fullScreenGestureEnabled: false,
      }}
    >
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="MediaPicker" component={MediaPickerScreen} />
      <Stack.Screen name="SongPicker" component={SongPickerScreen} />
      <Stack.Screen name="Options" component={OptionsScreen} />
      <Stack.Screen name="Analysis" component={AnalysisScreen} />
      <Stack.Screen name="Preview" component={PreviewScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen
        name="Editor"
        component={EditorScreen}
        options={{ orientation: "default" }}
      />
      <Stack.Screen name="Projects" component={ProjectsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
    </Stack.Navigator>
  );
}
