import { z } from "zod";
import { Fault } from "./fault";
import { FORMAT_VERSION, mixSchema, type Mix } from "./schema/mix";

const newerSchema = z.object({ formatVersion: z.number().gt(FORMAT_VERSION) });

/** Cuts are numbered in order and show items of the mix, unless it awaits a new plan. */
const wholeMixSchema = mixSchema.refine(({ project, cuts, media }) => {
  if (project.status === "draft") return true;
  const itemIds = new Set(media.map((item) => item.id));
  return cuts.every(
    (cut, index) => cut.index === index && itemIds.has(cut.mediaItemId),
  );
});

/** Validates a stored project. Throws a `Fault` that says why it cannot open. */
export function readMix(text: string): Mix {
  const damaged = new Fault("damaged", "This project's file is damaged.");
  let stored: unknown;
  try {
    stored = JSON.parse(text);
  } catch {
    throw damaged;
  }
  if (newerSchema.safeParse(stored).success)
    throw new Fault(
      "unsupported",
      "A newer version of Beatcut saved this project. Update the app to open it.",
    );
  const mix = wholeMixSchema.safeParse(stored).data;
  if (!mix) throw damaged;
  return mix;
}
