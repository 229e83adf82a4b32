import { useEffect, useRef, useState } from "react";
import { asFault } from "@/mix/fault";
import { reframe } from "@/store/planning";
import { playback } from "@/store/playbackStore";

export type UpdateState =
  | { phase: "idle" }
  | { phase: "running"; fraction: number }
  | { phase: "failed"; message: string };

interface Update {
  state: UpdateState;
  /** Frames every cut for the format as it now stands, and draws the mix afresh. */
  start(): Promise<void>;
  cancel(): void;
}

export function useUpdate(): Update {
  const [state, setState] = useState<UpdateState>({ phase: "idle" });
  const job = useRef<AbortController>(null);
  useEffect(() => () => job.current?.abort(), []);

  const cancel = (): void => {
    job.current?.abort();
    setState({ phase: "idle" });
  };
  const start = async (): Promise<void> => {
    job.current?.abort();
    const { signal } = (job.current = new AbortController());
    const become = (next: UpdateState): void => {
      if (!signal.aborted) setState(next);
    };
    const onProgress = (fraction: number): void =>
      become({ phase: "running", fraction });
    onProgress(0);
    try {
      await playback.pause();
      await reframe({ signal, onProgress });
      onProgress(1);
      await playback.reload();
      become({ phase: "idle" });
    } catch (error) {
      become({ phase: "failed", message: asFault(error).message });
    }
  };
  return { state, start, cancel };
}
