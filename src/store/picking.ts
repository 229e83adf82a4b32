import { nanoid } from "nanoid/non-secure";
import { create } from "zustand";
import { asFault } from "@/mix/fault";
import { hasRoom, limitOf, withoutAsset } from "@/mix/picks";
import type { MediaItem } from "@/mix/schema/media";
import { TIERS } from "@/mix/tiers";
import { importMedia } from "@/services/importMedia";
import type { LibraryAsset } from "@/services/library/types";
import { editDraft } from "./drafts";
import { currentTier } from "./entitlementStore";
import { useMixStore } from "./mixStore";
import { offerUpgrade } from "./upgradeStore";

/** Picked, but still being fetched, converted or read. */
interface PendingPick {
  asset: LibraryAsset;
  controller: AbortController;
}

export interface Picked {
  asset: LibraryAsset;
  state: "ready" | "pending" | "missing";
}

interface PickingState {
  /** In pick order. They join the mix one at a time, from the first. */
  pending: PendingPick[];
  /** Of the first pending pick, from 0 to 1. */
  progress: number;
  /** What could not be used and why, as sentences. */
  refusals: string[];
}

export const usePickingStore = create<PickingState>(() => ({
  pending: [],
  progress: 0,
  refusals: [],
}));

const { getState, setState } = usePickingStore;
let lastPick = Promise.resolve();

useMixStore.subscribe(({ mix }, before) => {
  if (mix.project.id === before.mix.project.id) return;
  getState().pending.forEach(({ controller }) => controller.abort());
  setState({ pending: [], refusals: [] });
});

const refuse = (sentence: string): void =>
  setState(({ refusals }) => ({
    refusals: [...new Set([...refusals, sentence])],
  }));

export const refuseFile = (fileName: string, error: unknown): void =>
  refuse(`${fileName}: ${asFault(error).message}`);

export const dismissRefusals = (): void => setState({ refusals: [] });

/** The mix's items and then the pending ones, in pick order. */
export const picksOf = (
  media: MediaItem[],
  pending: PendingPick[],
): Picked[] => [
  ...media.map((item) => ({
    asset: { ...item, id: item.assetId },
    state: item.missing ? ("missing" as const) : ("ready" as const),
  })),
  ...pending.map(({ asset }) => ({ asset, state: "pending" as const })),
];

const pickedAssets = (): LibraryAsset[] =>
  picksOf(useMixStore.getState().mix.media, getState().pending).map(
    ({ asset }) => asset,
  );

export const hasRoomFor = ({ kind }: LibraryAsset): boolean =>
  hasRoom(pickedAssets(), kind, currentTier());

/** Resolves once the asset is in the mix, or has been refused. */
export async function pick(asset: LibraryAsset): Promise<void> {
  if (pickedAssets().some(({ id }) => id === asset.id)) return;
  if (!hasRoomFor(asset)) return block(asset.kind);
  const next = { asset, controller: new AbortController() };
  setState(({ pending }) => ({ pending: [...pending, next] }));
  lastPick = lastPick.then(() => bringIn(next));
  return lastPick;
}

export function unpick(assetId: string): void {
  const waiting = getState().pending.find(({ asset }) => asset.id === assetId);
  if (waiting) settle(waiting);
  else editDraft((mix) => withoutAsset(mix, assetId));
}

function block(kind: LibraryAsset["kind"]): void {
  const tier = currentTier();
  const limit = limitOf(tier, kind);
  const reason = `A ${TIERS[tier].name} mix holds up to ${limit} ${kind}s.`;
  if (limit < limitOf("pro", kind)) offerUpgrade(reason);
  else refuse(reason);
}

function settle(settled: PendingPick): void {
  settled.controller.abort();
  setState(({ pending }) => ({
    pending: pending.filter((waiting) => waiting !== settled),
  }));
}

async function bringIn(waiting: PendingPick): Promise<void> {
  const { asset } = waiting;
  const { signal } = waiting.controller;
  if (signal.aborted) return;
  const id = nanoid();
  const onProgress = (progress: number): void => setState({ progress });
  try {
    onProgress(0);
    const file = await importMedia(asset, id, { signal, onProgress });
    if (signal.aborted) return;
    editDraft(({ media, project }) => ({
      media: media.concat({
        ...file,
        id,
        projectId: project.id,
        assetId: asset.id,
        fileName: asset.fileName,
        orderIndex: media.length,
        kenBurns: null,
        missing: false,
      }),
    }));
  } catch (error) {
    if (!signal.aborted) refuseFile(asset.fileName, error);
  } finally {
    settle(waiting);
  }
}
