import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const folder = (name: string): string =>
  fileURLToPath(new URL(name, import.meta.url));

export default defineConfig({
  resolve: { alias: { "@engine": folder("engine"), "@": folder("src") } },
  test: {
    include: [
      "{src,engine,tools,modules,plugins}/**/__tests__/*.test.{ts,tsx}",
    ],
    testTimeout: 60_000,
  },
});
