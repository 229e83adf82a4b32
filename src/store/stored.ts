import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";
import { createJSONStorage, type PersistOptions } from "zustand/middleware";

/** Persists a store under `name`. What fails `schema` on load is ignored. */
export function storedAs<State extends object>(
  name: string,
  schema: z.ZodType<State>,
): PersistOptions<State> {
  return {
    name,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, initial) => schema.safeParse(stored).data ?? initial,
  };
}
