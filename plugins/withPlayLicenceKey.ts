import {
  AndroidConfig,
  withAndroidManifest,
  type ConfigPlugin,
} from "expo/config-plugins";

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

/** Without the key, the billing module reports the store as unreachable. */
const withPlayLicenceKey: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const key = process.env.PLAY_LICENCE_KEY;
    if (key)
      addMetaDataItemToMainApplication(
        getMainApplicationOrThrow(mod.modResults),
        "app.beatcut.PLAY_LICENCE_KEY",
        key,
      );
    return mod;
  });

export default withPlayLicenceKey;
