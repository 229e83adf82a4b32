import { open, rename, rm, stat } from "node:fs/promises";
import { basename, dirname, join } from "node:path";
import { Fault } from "@/mix/fault";
import type { FileService, FileWriter } from "@/services/files/types";

const CAUSES: Record<string, Fault> = {
  ENOENT: new Fault("missing", "No such file or folder."),
  EISDIR: new Fault("damaged", "This is a folder, not a file."),
  EACCES: new Fault("missing", "Permission denied."),
  ENOSPC: new Fault("no-space", "The disk is full."),
};

function explain(error: NodeJS.ErrnoException): never {
  throw CAUSES[error.code ?? ""] ?? error;
}

/** Paths serve as URIs, and bytes travel as base64, as on a phone. */
export const diskFiles: Pick<FileService, "size" | "read"> = {
  size: async (path) => (await stat(path).catch(explain)).size,
  async read(path, start, end) {
    const file = await open(path).catch(explain);
    const buffer = Buffer.allocUnsafe(end - start);
    const { bytesRead } = await file
      .read({ buffer, position: start })
      .catch(explain)
      .finally(() => file.close());
    return buffer.toString("base64", 0, bytesRead);
  },
};

/** Writes beside `path` and renames, so a failure leaves `path` as it was. */
export async function createDiskFile(path: string): Promise<FileWriter> {
  if ((await stat(path).catch(() => null))?.isDirectory()) throw CAUSES.EISDIR;
  const draft = join(dirname(path), `.${basename(path)}.${process.pid}.part`);
  const file = await open(draft, "w").catch(explain);
  return {
    async write(position, bytes) {
      const data =
        typeof bytes === "string" ? Buffer.from(bytes, "base64") : bytes;
      for (let done = 0; done < data.length;) {
        const { bytesWritten } = await file
          .write(data, done, data.length - done, position + done)
          .catch(explain);
        done += bytesWritten;
      }
    },
    async finish() {
      await file.close();
      await rename(draft, path).catch(explain);
      return path;
    },
    async discard() {
      await file.close();
      await rm(draft, { force: true });
    },
  };
}
