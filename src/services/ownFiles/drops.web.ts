import type { OwnFiles } from "./types";

export const watchDrops: OwnFiles["watchDrops"] = (onHover, onDrop) => {
  const listening = new AbortController();
  const listen = (
    type: "dragover" | "dragleave" | "drop",
    handle: (dragged: DataTransfer) => void,
  ): void =>
    window.addEventListener(
      type,
      (event) => {
        if (!event.dataTransfer?.types.includes("Files")) return;
        // Left alone, the browser would leave the app to show the file.
        event.preventDefault();
        handle(event.dataTransfer);
      },
      { signal: listening.signal },
    );
  listen("dragover", () => onHover(true));
  listen("dragleave", () => onHover(false));
  listen("drop", ({ files }) => {
    onHover(false);
    onDrop([...files]);
  });
  return () => listening.abort();
};
