import { mkdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { withDangerousMod, type ConfigPlugin } from "expo/config-plugins";

/** Writes a file of our own under android/app/src. */
export const withAndroidFile: ConfigPlugin<{ path: string; text: string }> = (
  config,
  { path, text },
) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, "app/src", path);
      await mkdir(dirname(file), { recursive: true });
      await writeFile(file, text);
      return mod;
    },
  ]);
