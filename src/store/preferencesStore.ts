import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { settingsSchema } from "@/mix/schema/settings";
import { storedAs } from "./stored";

const preferencesSchema = z.object({
  defaultResolution: settingsSchema.shape.resolution,
  /** Those of the mix that was last started. Shortcuts begin with them. */
  lastSettings: settingsSchema.prefault({}),
});

export const usePreferencesStore = create<z.infer<typeof preferencesSchema>>()(
  persist(
    () => preferencesSchema.parse({}),
    storedAs("preferences", preferencesSchema),
  ),
);
