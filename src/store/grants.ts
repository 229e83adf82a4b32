import type { Mix } from "@/mix/schema/mix";
import { engine } from "@/services/engine/engine";
import { useMixStore } from "./mixStore";

const granted = new Map<string, string>();

function grant(id: string, uri: string): void {
  const before = granted.get(id);
  if (before === uri) return;
  granted.set(id, uri);
  engine.grant(id, uri);
  if (before) void engine.api.forget(id).catch(() => {});
}

function grantFiles({ song, media }: Mix): void {
  if (song) grant(song.id, song.uri);
  for (const { id, fileUri } of media) if (fileUri) grant(id, fileUri);
}

/** Lets the engine read the files of whichever mix is open. */
export function keepFilesGranted(): void {
  grantFiles(useMixStore.getState().mix);
  useMixStore.subscribe(({ mix }) => grantFiles(mix));
}
