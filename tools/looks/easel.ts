import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { build } from "esbuild";
import type { Page } from "playwright-core";
import { ROOT } from "../page/buildPage";
import type { EaselPage, Sitting } from "./easelPage";
import type { Subject } from "./scenes";

declare const easel: EaselPage;

export interface Easel {
  /** Makes a file's picture available to the frames that name its path. */
  hold(path: string): Promise<Subject>;
  /** Gives RGBA. */
  draw(sitting: Sitting): Promise<Uint8Array>;
}

/** The compositor alone in a page, so that any description can be drawn. */
export async function openEasel(page: Page): Promise<Easel> {
  const { outputFiles } = await build({
    entryPoints: [join(ROOT, "tools/looks/easelPage.ts")],
    bundle: true,
    loader: { ".glsl": "text" },
    write: false,
  });
  // WebCodecs is offered to local files, but not to a blank page.
  await page.goto(pathToFileURL(join(ROOT, "tools/looks/")).href);
  await page.addScriptTag({ content: outputFiles[0]!.text });
  return {
    hold: async (path) =>
      page.evaluate(([id, bytes]) => easel.hold(id, bytes), [
        path,
        new Uint8Array(await readFile(path)),
      ] as const),
    draw: (sitting) => page.evaluate((each) => easel.draw(each), sitting),
  };
}
