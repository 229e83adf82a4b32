import { create } from "zustand";
import type { Mix } from "@/mix/schema/mix";
import type { UnreadableMix } from "@/services/projects/savedMixes";

interface ProjectsState {
  /** Every mix of every tier, the last changed first, saved or about to be. */
  mixes: Mix[];
  unreadable: UnreadableMix[];
  /** Why the last load, save or delete failed; null once it has worked. */
  problem: string | null;
}

export const useProjectsStore = create<ProjectsState>(() => ({
  mixes: [],
  unreadable: [],
  problem: null,
}));

export const findMix = (id: string): Mix | undefined =>
  useProjectsStore.getState().mixes.find((mix) => mix.project.id === id);

const lastChangedFirst = (a: Mix, b: Mix): number =>
  Date.parse(b.project.updatedAt) - Date.parse(a.project.updatedAt);

/** Adds these to the list, in place of any with the same ids. */
export function listMixes(added: Mix[]): void {
  const ids = new Set(added.map((mix) => mix.project.id));
  useProjectsStore.setState(({ mixes }) => ({
    mixes: [...added, ...mixes.filter((mix) => !ids.has(mix.project.id))].sort(
      lastChangedFirst,
    ),
  }));
}

export function unlistMix(id: string): void {
  useProjectsStore.setState(({ mixes, unreadable }) => ({
    mixes: mixes.filter((mix) => mix.project.id !== id),
    unreadable: unreadable.filter((each) => each.id !== id),
  }));
}
