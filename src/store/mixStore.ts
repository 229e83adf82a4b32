import { nanoid } from "nanoid/non-secure";
import { create } from "zustand";
import { newMix } from "@/mix/newMix";
import type { Mix, Project } from "@/mix/schema/mix";
import type { Settings } from "@/mix/schema/settings";

interface MixState {
  /** The mix being worked on. */
  mix: Mix;
  open(mix: Mix): void;
  edit(change: (mix: Mix) => Partial<Mix>): void;
  editProject(change: Partial<Project>): void;
}

export const newSeed = (): number => Math.floor(Math.random() * 2 ** 31);

export function blankMix(settings: Partial<Settings>): Mix {
  const now = new Date();
  const day = now.toLocaleDateString(undefined, {
    month: "short",
    day: "numeric",
  });
  const identity = {
    id: nanoid(),
    name: `Mix of ${day}`,
    seed: newSeed(),
    createdAt: now.toISOString(),
  };
  return newMix(identity, settings);
}

export const useMixStore = create<MixState>((set, get) => ({
  mix: blankMix({}),
  open: (mix) => set({ mix }),
  edit: (change) =>
    set(({ mix }) => {
      const changed = { ...mix, ...change(mix) };
      const updatedAt = new Date().toISOString();
      return {
        mix: { ...changed, project: { ...changed.project, updatedAt } },
      };
    }),
  editProject: (change) =>
    get().edit(({ project }) => ({ project: { ...project, ...change } })),
}));
