import type { DeviceReport } from "@engine/protocol";
import { engine } from "./engine";

let report: Promise<DeviceReport> | null = null;

/** The engine tests itself on first use. A test that failed is run again. */
export function deviceReport(): Promise<DeviceReport> {
  report ??= engine.api.checkDevice().catch((error: unknown) => {
    report = null;
    throw error;
  });
  return report;
}
