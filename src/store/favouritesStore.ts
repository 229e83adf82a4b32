import { nanoid } from "nanoid/non-secure";
import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { lookSchema } from "@/mix/schema/settings";
import { useMixStore } from "./mixStore";
import { afterOverwriteChoice } from "./overwriteStore";
import { storedAs } from "./stored";

const favouriteSchema = z.object({
  id: z.string(),
  name: z.string(),
  settings: lookSchema,
});
export type Favourite = z.infer<typeof favouriteSchema>;

const stateSchema = z.object({ favourites: z.array(favouriteSchema) });

export const useFavouritesStore = create<z.infer<typeof stateSchema>>()(
  persist(
    () => ({ favourites: [] as Favourite[] }),
    storedAs("favourites", stateSchema),
  ),
);

const change = (next: (favourites: Favourite[]) => Favourite[]): void => {
  useFavouritesStore.setState(({ favourites }) => ({
    favourites: next(favourites),
  }));
};

/** Keeps the open mix's filter, effect, transitions and overlay pack. */
export function saveFavourite(name: string): void {
  const settings = lookSchema.parse(useMixStore.getState().mix.project);
  change((favourites) => [...favourites, { id: nanoid(), name, settings }]);
}

export const renameFavourite = (id: string, name: string): void =>
  change((favourites) =>
    favourites.map((each) => (each.id === id ? { ...each, name } : each)),
  );

export const deleteFavourite = (id: string): void =>
  change((favourites) => favourites.filter((each) => each.id !== id));

export const applyFavourite = ({ settings }: Favourite): void =>
  afterOverwriteChoice(() => useMixStore.getState().editProject(settings));
