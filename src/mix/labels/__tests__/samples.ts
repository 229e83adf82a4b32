import type { Scene } from "../../scene";
import type { Cut } from "../../schema/cut";
import { labelSchema, type Label } from "../../schema/label";
import { settingsSchema } from "../../schema/settings";

export const aLabel = (fields: Partial<Label> = {}) =>
  labelSchema.parse({ id: "a", projectId: "p", text: "Hello", ...fields });

/** Cuts of those lengths, in seconds. */
export function cutsOf(...lengths: number[]) {
  let endSec = 0;
  return lengths.map((length, index) => {
    const startSec = endSec;
    endSec += length;
    return { id: `cut-${index}`, index, startSec, endSec } as Cut;
  });
}

export const sceneWith = (cuts: Cut[], fields: Partial<Scene> = {}) =>
  ({ settings: settingsSchema.parse({}), beats: [], cuts, ...fields }) as Scene;
