import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import { Fault } from "@/mix/fault";
import { host, readFromHost } from "../bridge/host";
import { ignore } from "../jobs/waiting";
import type { FileId } from "../protocol";

const BLOCK_BYTES = 2 ** 16;
/** A longer message would hold up the app's gestures. */
const BLOCKS_A_MESSAGE = 4;
/** How far a reader that goes straight on is served ahead. */
const BLOCKS_AHEAD = 3;
export const CACHE_BYTES = 96 * 2 ** 20;

const sizes = new Map<FileId, Promise<number>>();
const blocks = new LRUCache<string, Promise<Uint8Array>>({
  max: CACHE_BYTES / BLOCK_BYTES,
});
/** Two keep the bridge busy. More would only queue in front of gestures. */
const reads = pLimit(2);

const keyOf = (file: FileId, block: number): string => `${block}:${file}`;

export const isReading = (): boolean => reads.activeCount > 0;

export function sizeOf(file: FileId): Promise<number> {
  let size = sizes.get(file);
  if (!size) {
    size = host.size(file);
    sizes.set(file, size);
    size.catch(() => sizes.delete(file));
  }
  return size;
}

export function forgetBytes(file: FileId): void {
  sizes.delete(file);
  for (const key of [...blocks.keys()])
    if (key === keyOf(file, parseInt(key))) blocks.delete(key);
}

/** `end` is not included, and may lie past the end of the file. */
export async function readRange(
  file: FileId,
  start: number,
  end: number,
): Promise<Uint8Array<ArrayBuffer>> {
  const size = await sizeOf(file);
  const stop = Math.min(end, size);
  const bytes = new Uint8Array(Math.max(0, stop - start));
  const last = Math.ceil(stop / BLOCK_BYTES) - 1;
  for (let at = start; at < stop;) {
    const index = Math.floor(at / BLOCK_BYTES);
    const block = await (blocks.get(keyOf(file, index)) ??
      fetchBlocks(file, size, index, last));
    const offset = index * BLOCK_BYTES;
    const part = block.subarray(at - offset, stop - offset);
    bytes.set(part, at - start);
    at += part.length;
  }
  return bytes;
}

export const readWhole = (file: FileId): Promise<Uint8Array<ArrayBuffer>> =>
  readRange(file, 0, Infinity);

/** Caches a run of blocks in one message, and gives the first of them. */
function fetchBlocks(
  file: FileId,
  size: number,
  first: number,
  lastWanted: number,
): Promise<Uint8Array> {
  const goesOn = blocks.has(keyOf(file, first - 1));
  const limit = Math.min(
    Math.max(lastWanted, goesOn ? first + BLOCKS_AHEAD : first) + 1,
    first + BLOCKS_A_MESSAGE,
    Math.ceil(size / BLOCK_BYTES),
  );
  const keys = [keyOf(file, first)];
  for (let i = first + 1; i < limit && !blocks.has(keyOf(file, i)); i++)
    keys.push(keyOf(file, i));

  const start = first * BLOCK_BYTES;
  const end = Math.min(size, start + keys.length * BLOCK_BYTES);
  const run = readExactly(file, start, end);
  run.catch(() => keys.forEach((key) => blocks.delete(key)));
  const parts = keys.map((key, i) => {
    const part = run.then((bytes) =>
      bytes.slice(i * BLOCK_BYTES, (i + 1) * BLOCK_BYTES),
    );
    part.catch(ignore);
    blocks.set(key, part);
    return part;
  });
  return parts[0]!;
}

async function readExactly(
  file: FileId,
  start: number,
  end: number,
): Promise<Uint8Array> {
  const bytes = await reads(readFromHost, file, start, end);
  if (bytes.length !== end - start)
    throw new Fault("damaged", "The file changed while it was being read.");
  return bytes;
}
