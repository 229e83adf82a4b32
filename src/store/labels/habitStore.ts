import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { labelStyleSchema } from "@/mix/schema/label";
import { storedAs } from "../stored";

const MAX_RECENT = 24;

const habitsSchema = z.object({
  /** The style that was chosen last. */
  style: labelStyleSchema.prefault({}),
  recentEmoji: z.array(z.string()).default([]),
  /** 0 is yellow; 1 to 5 run from light to dark. */
  skinTone: z.int().min(0).max(5).default(0),
});

/** What the label card remembers from one mix to the next. */
export const useHabitStore = create(
  persist(() => habitsSchema.parse({}), storedAs("label-habits", habitsSchema)),
);

export function rememberEmoji(emoji: string): void {
  useHabitStore.setState(({ recentEmoji }) => ({
    recentEmoji: [...new Set([emoji, ...recentEmoji])].slice(0, MAX_RECENT),
  }));
}
