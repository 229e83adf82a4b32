import { execFileSync } from "node:child_process";
import { copyFile, open } from "node:fs/promises";
import { join } from "node:path";
import { disk, pathOf } from "./fileSystem";
import { gallery } from "./mediaLibrary";

async function withFile(uri, mode, use) {
  const file = await open(pathOf(uri), mode);
  return use(file).finally(() => file.close());
}

const copyOut = (key, target) =>
  copyFile(join(disk.library, key), pathOf(target));

const everywhere = {
  readRange: (uri, start, length) =>
    withFile(uri, "r", async (file) => {
      const read = await file.read(Buffer.alloc(length), 0, length, start);
      return read.buffer.toString("base64", 0, read.bytesRead);
    }),

  writeRange: (target, position, base64) =>
    withFile(target, "r+", async (file) => {
      const bytes = Buffer.from(base64, "base64");
      disk.take(bytes.length);
      await file.write(bytes, 0, bytes.length, position);
    }),

  async convertClip(job, uri, target) {
    mediaTools.emit("progress", { job, fraction: 0.5 });
    const output = ["-an", "-pix_fmt", "yuv420p", pathOf(target)];
    execFileSync("ffmpeg", ["-i", pathOf(uri), ...output], { stdio: "ignore" });
  },

  cancel: jest.fn(async () => {}),
};

const onIos = {
  async copyAsset(job, localId, target) {
    await copyOut(localId, target);
    mediaTools.emit("progress", { job, fraction: 1 });
  },

  requestSongAccess: async () => gallery.access !== "none",

  listSongs: async () =>
    gallery.assets
      .filter((asset) => asset.mediaType === "audio")
      .map(({ key, filename, duration, isProtected = false }) => ({
        id: key,
        title: filename.replace(/\.\w+$/, ""),
        artist: "",
        durationSec: duration / 1000,
        isProtected,
      })),

  copySong: (id, target) => copyOut(id, target).then(() => true),
};

/** What modules/media-tools does in Swift and Kotlin. */
export const mediaTools = Object.assign(
  new globalThis.expo.EventEmitter(),
  everywhere,
  process.env.EXPO_OS === "ios" && onIos,
);
