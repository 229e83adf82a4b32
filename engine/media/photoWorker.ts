import pLimit from "p-limit";

/** Scaling a large photo would hold up the preview for several frames. */
const SCRIPT = `onmessage = ({ data: [blob, options] }) =>
  createImageBitmap(blob, options).then(
    (bitmap) => postMessage(bitmap, [bitmap]),
    () => postMessage(null),
  );`;

/** A 48-megapixel photo takes 190 MB until it has been scaled down. */
const WORKERS = 2;

const turns = pLimit(WORKERS);
const idle: Worker[] = [];
const url = URL.createObjectURL(
  new Blob([SCRIPT], { type: "text/javascript" }),
);

/** null when the browser cannot decode the bytes. They are read in their turn. */
export function bitmapOf(
  read: () => Promise<ArrayBuffer>,
  options: ImageBitmapOptions,
): Promise<ImageBitmap | null> {
  return turns(async () => {
    const blob = new Blob([await read()]);
    const worker = idle.pop() ?? new Worker(url);
    const { data } = await new Promise<MessageEvent>((resolve, reject) => {
      worker.onmessage = resolve;
      worker.onerror = worker.onmessageerror = reject;
      worker.postMessage([blob, options]);
    });
    idle.push(worker);
    // In WebKit, the worker of a `file:` page can read no blob.
    return data ?? createImageBitmap(blob, options).catch(() => null);
  });
}
