import type { EngineClient } from "@/services/engine/engineClient";
import type { BrowserHost } from "../browser/browserHost";
import { chromiumHost } from "../browser/chromiumHost";
import { startEngine } from "../browser/startEngine";
import { webkitHost } from "../browser/webkitHost";

const HOSTS: Record<string, BrowserHost> = {
  chromium: chromiumHost,
  webkit: webkitHost,
};

/** Runs a command. A failure ends as one line on standard error, and status 1. */
export function runTool(main: (signal: AbortSignal) => Promise<void>): void {
  // pnpm runs scripts in the project's root; paths are meant from the caller's.
  process.chdir(process.env.INIT_CWD ?? ".");
  const interruption = new AbortController();
  for (const name of ["SIGINT", "SIGTERM"])
    process.on(name, () => interruption.abort(new Error("Cancelled.")));
  main(interruption.signal).catch((error: unknown) => {
    const message = error instanceof Error ? error.message : String(error);
    console.error(message.split("\n")[0]);
    process.exitCode = 1;
  });
}

export async function withEngine(
  browser: string,
  work: (client: EngineClient) => Promise<void>,
): Promise<void> {
  const host = Object.hasOwn(HOSTS, browser) ? HOSTS[browser] : undefined;
  if (!host)
    throw new Error(`--browser must be ${Object.keys(HOSTS).join(" or ")}.`);
  const { client, lost, close } = await startEngine(host);
  const crash = lost.then(() => {
    throw new Error("The browser stopped before the work was done.");
  });
  await Promise.race([work(client), crash]).finally(close);
}

/** For `catch`: says which file the failure is about. */
export const about =
  (file: string) =>
  (error: Error): never => {
    throw new Error(`${file}: ${error.message}`);
  };
