import {
  hostInPage,
  launchChromium,
} from "../../../tools/browser/chromiumHost";
import { webkitHost } from "../../../tools/browser/webkitHost";

const [url, platform] = process.argv.slice(2);

/** Where each platform's WebView differs from Chromium in what the page meets. */
const QUIRKS = {
  ios: "delete window.AudioEncoder; delete window.AudioDecoder;",
  android: "window.dispatchEvent = (event) => document.dispatchEvent(event);",
};

async function quirkyChromium(request) {
  const browser = await launchChromium();
  const page = await browser.newPage();
  await page.addInitScript(QUIRKS[platform]);
  await hostInPage(page, request);
  return browser;
}

const host = process.env.WEBVIEW === "webkit" ? webkitHost : quirkyChromium;

const hosting = host({
  url,
  viewport: { width: 180, height: 320 },
  attach(wire) {
    wire.listen((message) => process.send(message, () => {}));
    process.on("message", wire.send);
  },
  onLost() {},
});

const stop = () => hosting.then((browser) => browser.close());
if (process.connected) process.on("disconnect", stop);
else void stop();
