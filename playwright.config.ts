import { defineConfig } from "@playwright/test";
import { findChromium } from "./tools/browser/findChromium";

export default defineConfig({
  testDir: "e2e",
  timeout: 240_000,
  expect: { timeout: 30_000 },
  // One mix keeps several cores busy.
  workers: 1,
  reporter: "list",
  forbidOnly: Boolean(process.env.CI),
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: ["--enable-unsafe-swiftshader", "--disable-quic"],
    },
  },
  projects: [
    { name: "engine", testMatch: "e2e/engine/*.spec.ts" },
    { name: "build", testMatch: "build.setup.ts" },
    {
      name: "app",
      testMatch: "*.spec.ts",
      testIgnore: "e2e/engine/**",
      dependencies: ["build"],
    },
  ],
});
