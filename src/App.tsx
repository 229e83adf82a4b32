import { NavigationContainer } from "@react-navigation/native";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { AppStack } from "./navigation/AppStack";
import { APP_FONTS } from "./theme/appFonts";
import { colours } from "./theme/colours";
import { navigationTheme, paperTheme } from "./theme/theme";

export function App(): ReactElement | null {
  const [hasFonts, fontError] = useFonts(APP_FONTS);
  if (!hasFonts && !fontError) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <NavigationContainer
        theme={navigationTheme}
        documentTitle={{ enabled: false }}
      >
        <PaperProvider theme={paperTheme}>
          <AppStack />
        </PaperProvider>
      </NavigationContainer>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colours.background },
});
