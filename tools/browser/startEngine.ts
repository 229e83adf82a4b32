import { pathToFileURL } from "node:url";
import type { Size } from "@/mix/geometry";
import { EngineClient } from "@/services/engine/engineClient";
import type { FileService } from "@/services/files/types";
import { buildPage } from "../page/buildPage";
import type { BrowserHost, HostedPage } from "./browserHost";
import { diskFiles } from "./diskFiles";
import { grantFonts } from "./grantFonts";

export interface RunningEngine extends HostedPage {
  client: EngineClient;
  /** Resolves if the page dies, after which calls wait for a restart. */
  lost: Promise<void>;
}

interface Options {
  /** The room that the preview has. */
  viewport?: Size;
  files?: Pick<FileService, "size" | "read">;
}

/** The real engine page in a headless browser. Grant it files by their paths. */
export async function startEngine(
  host: BrowserHost,
  { viewport = { width: 640, height: 640 }, files = diskFiles }: Options = {},
): Promise<RunningEngine> {
  const client = new EngineClient(files);
  grantFonts(client);
  let onLost = (): void => {};
  const lost = new Promise<void>((resolve) => (onLost = resolve));
  void lost.then(() => client.pageLost());
  const { close } = await host({
    url: pathToFileURL(await buildPage()).href,
    viewport,
    attach: (wire) => client.attach(wire),
    onLost,
  });
  return { client, lost, close };
}
