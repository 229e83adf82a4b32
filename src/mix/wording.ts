import type { Resolution } from "./schema/settings";

/** "1 clip", "3 clips". */
export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? "" : "s"}`;

export function sizeText(bytes: number): string {
  if (bytes >= 1e9) return `${(bytes / 1e9).toFixed(1)} GB`;
  return `${(bytes / 1e6).toFixed(bytes < 1e7 ? 1 : 0)} MB`;
}

export const resolutionName = (resolution: Resolution): string =>
  resolution === 2160 ? "4K" : `${resolution}p`;

/** A project's name as a file name that every system accepts. */
export function exportFileName(projectName: string): string {
  const plain = projectName.replace(/[\\/:*?"<>|%#\p{Cc}]/gu, " ");
  const short = [...plain.replace(/^[\s.]+/, "")].slice(0, 50).join("");
  return `${short.replace(/\s+/g, " ").trim() || "Mix"}.mp4`;
}
