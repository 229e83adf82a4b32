import { readFileSync } from "node:fs";
import { join } from "node:path";
import {
  AndroidConfig,
  IOSConfig,
  withAndroidManifest,
  withPlugins,
  withStringsXml,
  type ConfigPlugin,
} from "expo/config-plugins";
import { withAndroidFile } from "./withAndroidFile";

const TITLE = "New mix";
const LINK = "beatcut://new-mix";

/** The launcher's shortcut, which Assistant opens by name as an App Action. */
const shortcutsXml = (packageName: string): string => `\
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.OPEN_APP_FEATURE" />
  <shortcut android:shortcutId="new-mix" android:icon="@mipmap/ic_launcher" android:shortcutShortLabel="@string/new_mix">
    <intent android:action="android.intent.action.VIEW" android:data="${LINK}" android:targetPackage="${packageName}" android:targetClass="${packageName}.MainActivity" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@string/new_mix" />
    </capability-binding>
  </shortcut>
</shortcuts>
`;

const withShortcutsFile: ConfigPlugin = (config) =>
  withAndroidFile(config, {
    path: "main/res/xml/shortcuts.xml",
    text: shortcutsXml(config.android!.package!),
  });

const withShortcutTitle: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const title = { $: { name: "new_mix" }, _: TITLE };
    AndroidConfig.Strings.setStringItem([title], mod.modResults);
    return mod;
  });

const withShortcutsDeclared: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const shortcuts = {
      "android:name": "android.app.shortcuts",
      "android:resource": "@xml/shortcuts",
    };
    Object.assign(
      AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults),
      { "meta-data": [{ $: shortcuts }] },
    );
    return mod;
  });

/** Siri finds intents only in the app's own target, not in a module's. */
const withSiriIntent: ConfigPlugin = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: "NewMixIntent.swift",
    contents: readFileSync(join(__dirname, "NewMixIntent.swift"), "utf8"),
    overwrite: true,
  });

const QUICK_ACTION = {
  id: "new-mix",
  title: TITLE,
  icon: "add",
  params: { href: LINK },
};

/** Every way to start a mix from outside the app ends in one link. */
const withNewMixShortcuts: ConfigPlugin = (config) =>
  withPlugins(config, [
    withShortcutsFile,
    withShortcutTitle,
    withShortcutsDeclared,
    withSiriIntent,
    ["expo-quick-actions", { iosActions: [QUICK_ACTION] }],
  ]);

export default withNewMixShortcuts;
