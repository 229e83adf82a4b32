import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import type { EngineApi, FileId, HostApi } from "../protocol";
import { connect } from "../rpc";
import { wire } from "./wire";

const offered = {} as EngineApi;

export const host = connect<HostApi, EngineApi>(wire, offered, [
  "started",
  "progress",
  "playhead",
  "previewFailed",
]);

/** Starts to answer the host's calls. */
export function serve(api: EngineApi): void {
  Object.assign(offered, api);
  void host.started();
}

export async function readFromHost(
  file: FileId,
  start: number,
  end: number,
): Promise<Uint8Array> {
  const bytes = await host.read(file, start, end);
  return typeof bytes === "string" ? fromBase64(bytes) : bytes;
}

export function writeToHost(
  file: FileId,
  position: number,
  bytes: Uint8Array,
): Promise<void> {
  // A view would carry its whole buffer across.
  const carried = wire.isText ? toBase64(bytes) : bytes.slice();
  return host.write(file, position, carried);
}
