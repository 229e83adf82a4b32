import { join, resolve } from "node:path";
import { describeFrame } from "@/mix/frame/describeFrame";
import type { FrameDescription } from "@/mix/frame/description";
import { colours } from "@/theme/colours";
import { launchChromium } from "../browser/chromiumHost";
import { runTool } from "../cli/runTool";
import { ffmpeg } from "../fixtures/ffmpeg";
import { ROOT } from "../page/buildPage";
import { KINDS, looksOf, type CatalogLook } from "./allLooks";
import { openEasel } from "./easel";
import { stagedScene, type Subject } from "./scenes";

const SAMPLES = ["balloons.mp4", "neon-drive.mp4"];
const SHEET = join(ROOT, "docs/images/looks.jpg");

const TILE = { width: 108, height: 192 };
const DRAWN = { width: 324, height: 576 };
const COLUMNS = 13;
const GAP = 8;
/** Just after a beat, and just before the cut. */
const [IN_FIRST_SHOT, IN_TRANSITION] = [46, 59];

const HEADINGS: Record<CatalogLook["kind"], string> = {
  transitions: "Transitions",
  filters: "Filters",
  effects: "Effects",
  overlayPacks: "Overlay packs",
};

const STYLE = `<style>
body { margin: 0; padding: 0 ${GAP}px ${GAP}px; width: ${COLUMNS * (TILE.width + GAP) - GAP}px;
  background: ${colours.background}; color: ${colours.text}; font: 13px sans-serif }
h2 { margin: 0; padding: 14px 0 ${GAP}px; font-size: 16px }
section { display: flex; flex-wrap: wrap; gap: ${GAP}px }
figure { margin: 0; text-align: center }
img { display: block; margin-bottom: 4px; border-radius: 6px }
</style>`;

function frameFor(look: CatalogLook, subjects: Subject[]): FrameDescription {
  const frame = look.kind === "transitions" ? IN_TRANSITION : IN_FIRST_SHOT;
  return describeFrame(stagedScene(subjects, look.staging), frame);
}

function figure(name: string, rgba: Uint8Array): string {
  const raw = ["-f", "rawvideo", "-pix_fmt", "rgba"];
  const size = ["-s", `${TILE.width}x${TILE.height}`];
  const png = ffmpeg([...raw, ...size, "-i", "-", "-f", "apng", "-"], rgba);
  const url = `data:image/png;base64,${png.toString("base64")}`;
  return `<figure><img src="${url}">${name}</figure>`;
}

/** `pnpm sheet [FIRST SECOND OUT.jpg]` draws every look on two clips or photos. */
runTool(async () => {
  const given = process.argv.slice(2).map((path) => resolve(path));
  const files = SAMPLES.map(
    (name, index) => given[index] ?? join(ROOT, "public/samples", name),
  );
  const browser = await launchChromium();
  try {
    const page = browser.pages()[0]!;
    const easel = await openEasel(page);
    const subjects = await Promise.all(files.map(easel.hold));
    let html = STYLE;
    for (const kind of KINDS) {
      html += `<h2>${HEADINGS[kind]}</h2><section>`;
      for (const look of looksOf(kind)) {
        const description = frameFor(look, subjects);
        const sizes = { size: DRAWN, shown: TILE };
        const rgba = await easel.draw({
          description,
          purpose: "screen",
          ...sizes,
        });
        html += figure(look.name, rgba);
      }
      html += "</section>";
    }
    await page.goto("about:blank");
    await page.setContent(html);
    await page
      .locator("body")
      .screenshot({ path: given[2] ?? SHEET, quality: 85 });
  } finally {
    await browser.close();
  }
});
