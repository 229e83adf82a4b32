import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import sirv from "sirv";

export interface AppServer {
  url: string;
  close(): void;
}

/** Serves the built app to this computer alone. Port 0 takes any free one. */
export async function serveApp(port: number): Promise<AppServer> {
  const server = createServer(sirv("dist", { dev: true, etag: true }));
  await once(server.listen(port, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    close: () => server.close().closeAllConnections(),
  };
}
