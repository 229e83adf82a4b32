import { useEffect, useState } from "react";
import { asFault } from "@/mix/fault";
import { sharing } from "@/services/sharing/sharing";
import type { ExportedFile } from "@/store/exportStore";

interface HandOver {
  saveLabel: string;
  save: () => void;
  /** null where the platform has no share sheet. */
  share: (() => void) | null;
  isBusy: boolean;
  notice: { tone: "success" | "error"; text: string } | null;
}

/** Saving and sharing the finished file, and what came of it. */
export function useHandOver({ uri, fileName }: ExportedFile): HandOver {
  const [canShare, setCanShare] = useState(false);
  const [isBusy, setBusy] = useState(false);
  const [notice, setNotice] = useState<HandOver["notice"]>(null);
  useEffect(() => void sharing.canShare().then(setCanShare), []);

  async function attempt(way: "save" | "share"): Promise<void> {
    setBusy(true);
    setNotice(null);
    try {
      await sharing[way](uri, fileName);
      if (way === "save")
        setNotice({ tone: "success", text: sharing.saveWords.done });
    } catch (error) {
      setNotice({ tone: "error", text: asFault(error).message });
    }
    setBusy(false);
  }

  return {
    saveLabel: sharing.saveWords.action,
    save: () => void attempt("save"),
    share: canShare ? () => void attempt("share") : null,
    isBusy,
    notice,
  };
}
