import { useCallback, useEffect, useState } from "react";
import { useOnReturn } from "@/hooks/useOnReturn";
import { asFault, type Fault } from "@/mix/fault";
import { library } from "@/services/library/library";
import { songs } from "@/services/songs/songs";
import type { Track } from "@/services/songs/types";

type TrackListing = Track[] | Fault | "loading" | "denied";

export interface TracksView {
  listing: TrackListing;
  reload(): void;
  openSettings(): void;
}

export function useTracks(): TracksView {
  const [listing, setListing] = useState<TrackListing>("loading");
  const reload = useCallback(() => {
    void songs
      .listTracks()
      .catch(asFault)
      .then((tracks) => setListing(tracks ?? "denied"));
  }, []);
  useEffect(reload, [reload]);
  useOnReturn(reload);
  const openSettings = (): void => void library.openSettings().then(reload);
  return { listing, reload, openSettings };
}
