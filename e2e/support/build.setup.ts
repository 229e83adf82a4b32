import { existsSync } from "node:fs";
import { expect, test } from "@playwright/test";
import { buildApp } from "../../tools/app/buildApp";

test("the app builds for the browser", () => {
  test.setTimeout(600_000);
  buildApp();
  expect(existsSync("dist/index.html")).toBe(true);
});
