import { readFile } from "node:fs/promises";
import { z } from "zod";
import { CATALOG } from "@/mix/catalog/catalog";
import { NO_EFFECT } from "@/mix/catalog/effects";
import { writtenLabelSchema } from "@/mix/schema/label";
import { projectSchema } from "@/mix/schema/mix";
import { TIER_IDS } from "@/mix/tiers";

function idIn(entries: { id: string }[]): z.ZodType<string> {
  return z.string().refine((id) => entries.some((entry) => entry.id === id), {
    error: ({ input }) => `${JSON.stringify(input)} is not in --catalog`,
  });
}

const settingsFileSchema = projectSchema
  .extend({
    globalFilterId: idIn(CATALOG.filters),
    globalEffectId: idIn([...CATALOG.effects, { id: NO_EFFECT }]),
    transitionIds: z.array(idIn(CATALOG.transitions)),
    overlayPackId: idIn(CATALOG.overlayPacks).nullable(),
  })
  .partial()
  .extend({
    tier: z.enum(TIER_IDS).default("pro"),
    labels: z
      .array(writtenLabelSchema)
      .refine(
        (labels) => new Set(labels.map(({ id }) => id)).size === labels.length,
        "each needs an id of its own",
      )
      .default([]),
  })
  .strict();

export type MixSettings = z.infer<typeof settingsFileSchema>;

export function parseSettings(written: unknown): MixSettings {
  const { data, error } = settingsFileSchema.safeParse(written);
  if (data) return data;
  const { path, message } = error.issues[0]!;
  throw new Error([path.join("."), message].filter(Boolean).join(": "));
}

export async function readSettings(file: string): Promise<MixSettings> {
  // Unlike readFile's own decoding, this drops a byte-order mark.
  const text = new TextDecoder().decode(await readFile(file));
  return parseSettings(JSON.parse(text));
}
