import { existsSync, realpathSync } from "node:fs";
import { resolve } from "node:path";
import { parseArgs } from "node:util";

export interface MixArguments {
  song: string;
  media: string[];
  out: string;
  settings?: string;
  plan?: string;
  stills?: { frames: number[]; folder: string };
  browser: string;
}

const USAGE =
  "Usage: pnpm -s mix --song SONG --out MIX.mp4 [--settings S.json] [--plan P.json] [--stills 0,45 --stills-dir DIR] [--browser NAME] MEDIA..., or pnpm -s mix --catalog";

export function readArguments(): MixArguments | "catalog" {
  const text = { type: "string" } as const;
  const { values, positionals: media } = parseArgs({
    options: {
      catalog: { type: "boolean" },
      song: text,
      out: text,
      settings: text,
      plan: text,
      stills: text,
      "stills-dir": text,
      browser: { ...text, default: "chromium" },
    },
    allowPositionals: true,
  });
  if (values.catalog) return "catalog";
  const { song, out, settings, plan, browser } = values;
  if (!song || !out || media.length === 0) throw new Error(USAGE);
  refuseOverwriting([song, ...media, settings], [out, plan]);
  const stills = readStills(values.stills, values["stills-dir"]);
  return { song, media, out, settings, plan, stills, browser };
}

function readStills(list?: string, folder?: string): MixArguments["stills"] {
  if (list === undefined && folder === undefined) return undefined;
  if (!list || !folder)
    throw new Error("--stills and --stills-dir go together.");
  if (!/^\d+(,\d+)*$/.test(list))
    throw new Error("--stills takes frame numbers, such as 0,45,90.");
  return { frames: list.split(",").map(Number), folder };
}

function refuseOverwriting(
  inputs: (string | undefined)[],
  outputs: (string | undefined)[],
): void {
  const real = (path: string): string =>
    existsSync(path) ? realpathSync(path) : resolve(path);
  const taken = inputs.filter((path) => path !== undefined).map(real);
  for (const path of outputs.filter((each) => each !== undefined)) {
    if (taken.includes(real(path)))
      throw new Error(`${path}: This file is named twice, and would be lost.`);
    taken.push(real(path));
  }
}
