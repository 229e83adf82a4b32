import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import type { Licence } from "@/screens/Settings/licences";

const LICENCE_FILE = /^(licen[cs]e|notice|copying)/i;

/** What a package holds that its own licence file does not mention. */
const NOTES: Record<string, string> = {
  "@mediabunny/aac-encoder":
    "Contains the AAC encoder of FFmpeg, under the GNU Lesser General Public License 2.1 or later. Its source is at ffmpeg.org, and the package's README tells how to build it again.",
};

interface Manifest {
  license?: string;
  dependencies?: Record<string, string>;
}

const manifestIn = (folder: string): Manifest =>
  JSON.parse(readFileSync(join(folder, "package.json"), "utf8"));

/** One entry for each package that the app at `root` names as a dependency. */
export function collectLicences(root: string): Licence[] {
  return Object.keys(manifestIn(root).dependencies ?? {}).map((name) => {
    const folder = join(root, "node_modules", name);
    const kind = manifestIn(folder).license ?? "See its text";
    const texts = readdirSync(folder)
      .filter((file) => LICENCE_FILE.test(file))
      .map((file) => readFileSync(join(folder, file), "utf8").trim());
    const text = [NOTES[name] ?? [], texts].flat().join("\n\n");
    return { name, kind, text: text || `Used under the ${kind} licence.` };
  });
}
