import { chromium } from "playwright-core";
import {
  CHROMIUM_FLAGS,
  hostInPage,
} from "../../../tools/browser/chromiumHost";
import { findChromium } from "../../../tools/browser/findChromium";

const [url, platform] = process.argv.slice(2);

/** Where each platform's WebView differs from Chromium in what the page meets. */
const QUIRKS = {
  ios: "delete window.AudioEncoder; delete window.AudioDecoder;",
  android: "window.dispatchEvent = (event) => document.dispatchEvent(event);",
};

async function main() {
  // Playwright ends the browser when this process exits.
  process.on("disconnect", () => process.exit());
  if (!process.connected) return;
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_FLAGS,
  });
  const page = await browser.newPage();
  await page.addInitScript(QUIRKS[platform]);
  await hostInPage(page, {
    url,
    viewport: { width: 180, height: 320 },
    attach(wire) {
      wire.listen((message) => process.send(message, () => {}));
      process.on("message", wire.send);
    },
    onLost: () => process.exit(1),
  });
}

void main();
