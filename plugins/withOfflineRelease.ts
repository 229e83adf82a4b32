import type { ConfigPlugin } from "expo/config-plugins";
import { withAndroidFile } from "./withAndroidFile";

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/**
 * A release build's manifest outranks those of the app and its libraries.
 * Development builds keep the network, to reach the bundler.
 */
const withOfflineRelease: ConfigPlugin = (config) =>
  withAndroidFile(config, {
    path: "release/AndroidManifest.xml",
    text: MANIFEST,
  });

export default withOfflineRelease;
