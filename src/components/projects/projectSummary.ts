import type { Mix } from "@/mix/schema/mix";
import { clockTime } from "@/mix/time";
import { counted } from "@/mix/wording";

/** Such as "0:20 · 5 items · Jan 6, 9:41 PM". */
export function projectSummary({ project, media, cuts }: Mix): string {
  const lastCut = cuts.at(-1);
  const changed = new Date(project.updatedAt).toLocaleString(undefined, {
    month: "short",
    day: "numeric",
    hour: "numeric",
    minute: "2-digit",
  });
  return [
    lastCut ? clockTime(lastCut.endSec) : "Draft",
    counted(media.length, "item"),
    changed,
  ].join(" · ");
}
