import { files, openBlob } from "../files/files.web";
import type { SharingService } from "./types";

const asVideo = (parts: Blob[], fileName: string): ShareData => ({
  files: [new File(parts, fileName, { type: "video/mp4" })],
});

export const sharing: SharingService = {
  saveWords: { action: "Download", done: "Saved to your downloads." },

  async save(uri, fileName) {
    const link = document.createElement("a");
    link.href = await files.playable(uri);
    link.download = fileName;
    link.click();
  },

  canShare: async () => navigator.canShare?.(asVideo([], "mix.mp4")) ?? false,

  async share(uri, fileName) {
    await navigator
      .share(asVideo([await openBlob(uri)], fileName))
      .catch((error: DOMException) => {
        if (error.name !== "AbortError") throw error;
      });
  },
};
