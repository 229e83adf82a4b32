import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];
const MAC_APPS = [
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
];

/** The system's own browser, since Playwright's builds may lack H.264. */
export function findChromium(): string {
  const folders = (process.env.PATH ?? "").split(delimiter);
  const found =
    process.env.CHROMIUM ??
    NAMES.flatMap((name) => folders.map((folder) => join(folder, name)))
      .concat(MAC_APPS)
      .find(existsSync);
  if (found) return found;
  throw new Error(
    "Chromium was not found. Install it (sudo apt-get install chromium), or set CHROMIUM to its path.",
  );
}
