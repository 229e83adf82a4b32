import type { DeviceReport } from "@engine/protocol";
import { deviceReport } from "@/services/engine/deviceReport";
import { useLoaded } from "./useLoaded";

/** null until the engine has tested itself. */
export const useDeviceReport = (): DeviceReport | null =>
  useLoaded(deviceReport);
