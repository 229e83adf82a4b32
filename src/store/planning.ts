import { create } from "zustand";
import { Fault } from "@/mix/fault";
import { mixLengthSec } from "@/mix/plan/songWindow";
import type { Mix } from "@/mix/schema/mix";
import type { Tier } from "@/mix/tiers";
import { plannedMix, studyMix, type Study } from "@/services/engine/analyseMix";
import { engine } from "@/services/engine/engine";
import type { Transfer } from "@/services/library/types";
import { currentTier } from "./entitlementStore";
import { newSeed, useMixStore } from "./mixStore";

interface PlanningState {
  /** The latest study, and the `subjectOf` the mix that it was made for. */
  study: (Study & { subject: string }) | null;
}

export const usePlanningStore = create<PlanningState>(() => ({ study: null }));

/** A study holds for as long as this stays the same. */
const subjectOf = (mix: Mix, tier: Tier): string =>
  JSON.stringify([
    tier,
    mix.song?.id,
    mixLengthSec(mix, tier),
    mix.media.map(({ id, fileUri, missing }) => [id, fileUri, missing]),
  ]);

/**
 * Cuts the open mix anew, as its settings now stand. The engine is asked only
 * when the song, the items or the length have changed.
 */
export async function replan(transfer?: Transfer): Promise<void> {
  const { mix, edit } = useMixStore.getState();
  const tier = currentTier();
  const subject = subjectOf(mix, tier);
  const { study } = usePlanningStore.getState();
  if (study?.subject === subject)
    return edit(() => plannedMix(mix, study, tier));

  const fresh = await studyMix(engine, mix, tier, transfer);
  if (useMixStore.getState().mix.project.id !== mix.project.id)
    throw new Fault("cancelled", "Cancelled.");
  usePlanningStore.setState({ study: { ...fresh, subject } });
  // The person may have changed the mix in the meantime.
  return replan(transfer);
}

export function shuffle(): Promise<void> {
  useMixStore.getState().editProject({ seed: newSeed() });
  return replan();
}
