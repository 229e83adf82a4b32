import type { FileId } from "../protocol";
import { readRange } from "./fileBytes";

/** Formats by the bytes that they start with, read as Latin-1. */
export type Signatures = [format: string, start: RegExp][];

export async function formatOf(
  file: FileId,
  signatures: Signatures,
): Promise<string | null> {
  const start = String.fromCharCode(...(await readRange(file, 0, 32)));
  return signatures.find(([, pattern]) => pattern.test(start))?.[0] ?? null;
}
