import type { Wire } from "@engine/rpc";
import type { Size } from "@/mix/geometry";

export interface PageRequest {
  /** The `file:` URL of the engine page. */
  url: string;
  /** In CSS pixels, at one device pixel each. */
  viewport: Size;
  /** Call before the page loads. The wire carries strings, as on a phone. */
  attach(wire: Wire): void;
  /** Call when the page's process has died. */
  onLost(): void;
}

export interface HostedPage {
  close(): Promise<void>;
}

/** Opens the engine page in some headless browser. */
export type BrowserHost = (request: PageRequest) => Promise<HostedPage>;
