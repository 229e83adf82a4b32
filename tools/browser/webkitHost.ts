import { spawn, type ChildProcess } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { existsSync, readdirSync } from "node:fs";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { WebSocketServer, type WebSocket } from "ws";
import type { Size } from "@/mix/geometry";
import type { BrowserHost } from "./browserHost";

const INSTALL =
  "sudo apt-get install webkit2gtk-driver xvfb xauth gstreamer1.0-libav gstreamer1.0-plugins-good gstreamer1.0-plugins-bad gstreamer1.0-plugins-ugly";

/** WebKitGTK, the nearest thing to an iPhone's WebView that runs on Linux. */
export const webkitHost: BrowserHost = async (request) => {
  const program = findMiniBrowser();
  const folder = await mkdtemp(join(tmpdir(), "beatcut-webkit-"));
  // Only the page knows the path, so no other program can ask for files.
  const path = `/${randomUUID()}`;
  const server = new WebSocketServer({ host: "127.0.0.1", port: 0, path });
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  const page = join(folder, "engine.html");
  const html = await readFile(new URL(request.url), "utf8");
  const shim = iphoneShim(`ws://127.0.0.1:${port}${path}`, request.viewport);
  await writeFile(page, html.replace(/<meta charset.*?>/, `$&${shim}`));

  const browser = launch(program, pathToFileURL(page).href, folder);
  const ended = once(browser, "close");
  const stop = (): void => {
    const isRunning = browser.exitCode === null && !browser.signalCode;
    if (browser.pid && isRunning) process.kill(-browser.pid);
  };
  process.once("exit", stop);
  const close = async (): Promise<void> => {
    process.off("exit", stop);
    stop();
    await ended.catch(() => {});
    server.clients.forEach((client) => client.terminate());
    server.close();
    await rm(folder, { recursive: true, force: true, maxRetries: 5 });
  };

  const socket = await new Promise<WebSocket | null>((resolve) => {
    server.once("connection", (opened) => {
      request.attach({
        isText: true,
        send: (message) => opened.send(message as string),
        listen: (receive) => opened.on("message", (data) => receive(`${data}`)),
      });
      resolve(opened);
    });
    void ended.catch(() => {}).then(() => resolve(null));
  });
  if (!socket) {
    await close();
    throw new Error(`WebKit did not start. It needs: ${INSTALL}`);
  }
  socket.on("close", request.onLost);
  return { close };
};

function findMiniBrowser(): string {
  const found = readdirSync("/usr/lib")
    .map((folder) => join("/usr/lib", folder, "webkit2gtk-4.1/MiniBrowser"))
    .find(existsSync);
  if (found) return found;
  throw new Error(`WebKit was not found. Install it: ${INSTALL}`);
}

/** In a process group of its own, so that the X server ends with it. */
function launch(program: string, url: string, folder: string): ChildProcess {
  const command = [program, "--private", "--autoplay-policy=allow", url];
  return spawn("xvfb-run", ["-a", "-s", "-screen 0 1280x1280x24", ...command], {
    detached: true,
    stdio: "ignore",
    env: { ...process.env, TMPDIR: folder, XDG_DATA_HOME: folder },
  });
}

/**
 * Gives the page a WebView's bridge and size, and takes away what iOS 17 lacks.
 * It runs before the page's security policy, which would forbid the socket.
 */
function iphoneShim(address: string, { width, height }: Size): string {
  return `<style>:root { width: ${width}px; height: ${height}px }</style>
<script>{
  for (const name of ["AudioEncoder", "AudioDecoder", "AudioData", "EncodedAudioChunk"]) delete window[name];
  Object.assign(window, { innerWidth: ${width}, innerHeight: ${height} });
  // WebKitGTK crashes if an encoder is the first to use GStreamer.
  new Audio().canPlayType("audio/mpeg");
  const socket = new WebSocket("${address}");
  const opened = new Promise((resolve) => (socket.onopen = resolve));
  socket.onmessage = ({ data }) => dispatchEvent(new MessageEvent("message", { data }));
  window.ReactNativeWebView = { postMessage: (text) => void opened.then(() => socket.send(text)) };
}</script>`;
}
