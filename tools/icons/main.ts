import { readFileSync } from "node:fs";
import { chromium } from "playwright-core";
import { colours } from "@/theme/colours";
import { findChromium } from "../browser/findChromium";

const GROUND = `linear-gradient(135deg, ${colours.primary} 15%, ${colours.danger} 140%)`;

/** `mark` and `corner` are percentages of the side. */
const ICONS = [
  { name: "icon", side: 1024, mark: 62, corner: 0, ground: GROUND },
  // Android's launchers may crop to a circle 61% as wide as the picture.
  { name: "adaptive-icon", side: 1024, mark: 46, corner: 0, ground: "none" },
  { name: "splash", side: 512, mark: 62, corner: 50, ground: GROUND },
  { name: "favicon", side: 96, mark: 78, corner: 22, ground: GROUND },
];

async function main(): Promise<void> {
  const svg = readFileSync("assets/mark.svg", "utf8");
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { name, side, mark, corner, ground } of ICONS) {
      await page.setViewportSize({ width: side, height: side });
      await page.setContent(`
        <style>
          div { position: fixed; inset: 0; display: grid; place-items: center;
            background: ${ground}; border-radius: ${corner}% }
          svg { width: ${mark}% }
        </style>
        <div>${svg}</div>`);
      await page.screenshot({
        path: `assets/${name}.png`,
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void main();
