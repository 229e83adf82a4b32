import type { Mix } from "@/mix/schema/mix";
import { useMixStore } from "./mixStore";
import { findMix } from "./projectsStore";

export async function openProject(id: string): Promise<Mix | null> {
  const mix = findMix(id);
  if (mix) useMixStore.getState().open(mix);
  return mix ?? null;
}
