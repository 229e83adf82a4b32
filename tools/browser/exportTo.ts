import type { Scene } from "@/mix/scene";
import type { Label } from "@/mix/schema/label";
import type { EngineClient } from "@/services/engine/engineClient";
import type { FileWriter } from "@/services/files/types";
import type { Transfer } from "@/services/library/types";

/** Resolves to the file's path. */
export const exportTo = (
  client: EngineClient,
  file: FileWriter,
  { scene, labels }: { scene: Scene; labels: Label[] },
  transfer?: Transfer,
): Promise<string> =>
  client.writeFile(file, (target) =>
    client.runJob(
      (job) => client.api.exportMix(job, scene, labels, target),
      transfer,
    ),
  );
