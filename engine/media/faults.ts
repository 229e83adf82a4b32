import { Fault } from "@/mix/fault";
import type { MediaItem } from "@/mix/schema/media";
import type { FileId } from "../protocol";
import { sizeOf } from "./fileBytes";

type Noun = "clip" | "photo" | "song";

export const damaged = (noun: Noun): Fault =>
  new Fault("damaged", `This ${noun} is damaged or incomplete.`);

export const unsupported = (noun: Noun, format: string): Fault =>
  new Fault(
    "unsupported",
    `This ${noun} is in ${format}, which this device cannot decode.`,
  );

export const copyProtected = (noun: Noun): Fault =>
  new Fault("protected", `This ${noun} is copy-protected and cannot be used.`);

export const tooLarge = (noun: Noun, limit: string): Fault =>
  new Fault("too-large", `This ${noun} is over the limit of ${limit}.`);

/** A parser's or a decoder's own error means that the file is at fault. */
export const blame = (noun: Noun, error: unknown): Fault =>
  error instanceof Fault ? error : damaged(noun);

/** Says which item of a mix has failed. */
export function naming(item: MediaItem, error: unknown): Fault {
  const { code, message } = blame(
    item.kind === "video" ? "clip" : "photo",
    error,
  );
  return new Fault(code, `${item.fileName}: ${message}`);
}

export async function refuseBySize(
  noun: Noun,
  file: FileId,
  mostBytes: number,
): Promise<void> {
  const size = await sizeOf(file);
  if (size === 0) throw new Fault("damaged", "This file is empty.");
  if (size <= mostBytes) return;
  const megabytes = mostBytes / 2 ** 20;
  throw tooLarge(
    noun,
    megabytes < 1024 ? `${megabytes} MB` : `${megabytes / 1024} GB`,
  );
}
