import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { settingsSchema } from "@/mix/schema/settings";

const preferencesSchema = z.object({
  defaultResolution: settingsSchema.shape.resolution,
  /** Those of the mix that was last started. Shortcuts begin with them. */
  lastSettings: settingsSchema.prefault({}),
});

export const usePreferencesStore = create<z.infer<typeof preferencesSchema>>()(
  persist(() => preferencesSchema.parse({}), {
    name: "preferences",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, current) =>
      preferencesSchema.safeParse(stored).data ?? current,
  }),
);
