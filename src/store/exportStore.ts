import { create } from "zustand";
import { asFault, Fault } from "@/mix/fault";
import { labelsForTier } from "@/mix/labels/ranges";
import { tierBreach } from "@/mix/tierBreach";
import { exportFileName } from "@/mix/wording";
import { exportMix } from "@/services/engine/exportMix";
import { files } from "@/services/files/files";
import type { Transfer } from "@/services/library/types";
import { currentTier } from "./entitlementStore";
import { useMixStore } from "./mixStore";
import { useSceneStore } from "./sceneStore";

export interface ExportedFile {
  uri: string;
  playableUri: string;
  fileName: string;
  bytes: number;
}

export type ExportState =
  | { phase: "running"; fraction: number }
  | { phase: "done"; file: ExportedFile }
  | { phase: "failed"; message: string };

const STARTING: ExportState = { phase: "running", fraction: 0 };

export const useExportStore = create<ExportState>(() => STARTING);

let current = new AbortController();

async function exportOpenMix(transfer: Transfer): Promise<ExportedFile> {
  const { scene } = useSceneStore.getState();
  if (!scene) throw new Fault("missing", "This mix has nothing to show yet.");
  const breach = tierBreach(scene, currentTier());
  if (breach)
    throw new Fault(
      "too-large",
      `This mix ${breach}, which your tier does not allow. Restore your purchase in Settings, or change the mix.`,
    );
  const { mix, editProject } = useMixStore.getState();
  const fileName = exportFileName(mix.project.name);
  const labels = labelsForTier(mix.labels, currentTier());
  const uri = await exportMix(scene, labels, fileName, transfer);
  editProject({ status: "exported" });
  const [playableUri, bytes] = await Promise.all([
    files.playable(uri),
    files.size(uri),
  ]);
  return { uri, playableUri, fileName, bytes };
}

/** Also forgets a finished export. */
export function cancelExport(): void {
  current.abort();
  useExportStore.setState(STARTING, true);
}

export async function startExport(): Promise<void> {
  cancelExport();
  const { signal } = (current = new AbortController());
  const become = (state: ExportState): void => {
    if (!signal.aborted) useExportStore.setState(state, true);
  };
  try {
    const file = await exportOpenMix({
      signal,
      onProgress: (fraction) => become({ phase: "running", fraction }),
    });
    become({ phase: "done", file });
  } catch (error) {
    become({ phase: "failed", message: asFault(error).message });
  }
}
