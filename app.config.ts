import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Beatcut",
  slug: "beatcut",
  version: "0.1.0",
  scheme: "beatcut",
  userInterfaceStyle: "dark",
  backgroundColor: "#0f0f1a",
  web: { output: "single" },
};

export default config;
