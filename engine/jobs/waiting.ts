import { Fault } from "@/mix/fault";

const STALL_SEC = 20;

/** Lets other tasks run. Unlike a timer, it is not slowed in a hidden page. */
export function nextTask(): Promise<void> {
  const { port1, port2 } = new MessageChannel();
  return new Promise((resolve) => {
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

/** Stops waiting for `work` once `signal` aborts, and throws its reason. */
export function unlessAborted<Result>(
  signal: AbortSignal,
  work: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const abort = (): void => reject(signal.reason);
    if (signal.aborted) abort();
    signal.addEventListener("abort", abort);
    work
      .then(resolve, reject)
      .finally(() => signal.removeEventListener("abort", abort));
  });
}

/**
 * Gives up on a codec that has stopped answering. It counts ticks rather than
 * time, so the hours that an app spends suspended do not count.
 */
export function unlessStalled<Result>(
  part: string,
  work: Promise<Result>,
  isBusy: () => boolean = () => false,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    let ticks = 0;
    const timer = setInterval(() => {
      ticks = isBusy() ? 0 : ticks + 1;
      if (ticks < STALL_SEC) return;
      clearInterval(timer);
      const message = `The ${part} stopped responding. Please try again.`;
      reject(new Fault("interrupted", message));
    }, 1000);
    work.then(resolve, reject).finally(() => clearInterval(timer));
  });
}

export const ignore = (): void => {};
