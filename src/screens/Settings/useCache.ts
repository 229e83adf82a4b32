import { useEffect, useState } from "react";
import { asFault } from "@/mix/fault";
import { files } from "@/services/files/files";

interface Cache {
  /** null until it has been measured. */
  bytes: number | null;
  problem: string | null;
  clear(): void;
}

export function useCache(): Cache {
  const [state, setState] = useState<Omit<Cache, "clear">>({
    bytes: null,
    problem: null,
  });
  const measureAfter = (work: Promise<void>): void =>
    void work.then(files.temporaryBytes).then(
      (bytes) => setState({ bytes, problem: null }),
      (error) => setState({ bytes: null, problem: asFault(error).message }),
    );
  useEffect(() => measureAfter(Promise.resolve()), []);
  return { ...state, clear: () => measureAfter(files.clearTemporary(0)) };
}
