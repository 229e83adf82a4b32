import { spawnSync } from "node:child_process";
import { installSystemPackages } from "./systemPackages";

/** Scripts of package.json, the quickest to fail first. */
const STEPS = [
  "lint",
  "format:check",
  "types",
  "unused",
  "test:unit",
  "test:phone",
  "bundle:phones",
  "test:browser",
];

function passes(step: string): boolean {
  console.log(`\n── ${step} ──`);
  const start = performance.now();
  const { status } = spawnSync(
    process.execPath,
    [process.env.npm_execpath!, "-s", step],
    { stdio: "inherit" },
  );
  const seconds = ((performance.now() - start) / 1000).toFixed(0);
  console.log(`${step} ${status === 0 ? "passed" : "FAILED"} in ${seconds} s`);
  return status === 0;
}

installSystemPackages();
const failed = STEPS.filter((step) => !passes(step));
console.log(failed.length ? `\nFailed: ${failed.join(", ")}` : "");
console.log(
  `steps: ${STEPS.length - failed.length} passed, ${failed.length} failed`,
);
process.exitCode = failed.length ? 1 : 0;
