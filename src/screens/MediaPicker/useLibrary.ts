import { useCallback, useEffect, useRef, useState } from "react";
import { useOnReturn } from "@/hooks/useOnReturn";
import { asFault } from "@/mix/fault";
import { library } from "@/services/library/library";
import type { LibraryAccess, LibraryAsset } from "@/services/library/types";

const PAGE_SIZE = 90;

interface Listing {
  access: LibraryAccess;
  assets: LibraryAsset[];
  /** Where the next page starts; null at the end of the library. */
  nextOffset: number | null;
}

export interface LibraryView {
  /** null until the first page has come. */
  listing: Listing | null;
  problem: string | null;
  reload(): void;
  loadMore(): void;
  allowMore(): void;
  openSettings(): void;
}

async function extend(listing: Listing, count: number): Promise<Listing> {
  const { access, nextOffset } = listing;
  if (nextOffset === null) return listing;
  const page = await library.list(nextOffset, count);
  // A library that grows between two pages repeats assets at the seam.
  const known = new Set(listing.assets.map(({ id }) => id));
  return {
    access,
    assets: [...listing.assets, ...page.assets.filter((a) => !known.has(a.id))],
    nextOffset: page.hasMore ? nextOffset + count : null,
  };
}

async function listAfresh(count: number): Promise<Listing> {
  const access = await library.requestAccess();
  const nextOffset = access === "denied" ? null : 0;
  return extend({ access, assets: [], nextOffset }, count);
}

/** The library, a page at a time, kept up to date while the screen is open. */
export function useLibrary(): LibraryView {
  const [listing, setListing] = useState<Listing | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const latest = useRef<Promise<Listing | null>>(Promise.resolve(null));

  /** Changes run in turn, each on what the one before it has left. */
  const update = useCallback(
    (change: (before: Listing | null) => Promise<Listing | null>): void => {
      latest.current = latest.current.then(async (before) => {
        const after = await change(before).catch(asFault);
        const hasFailed = after instanceof Error;
        setProblem(hasFailed ? after.message : null);
        if (hasFailed) return before;
        setListing(after);
        return after;
      });
    },
    [],
  );

  // As many as are shown are listed again, so that the grid keeps its place.
  const reload = useCallback(
    () =>
      update((before) =>
        listAfresh(
          Math.ceil(((before?.assets.length ?? 0) + 1) / PAGE_SIZE) * PAGE_SIZE,
        ),
      ),
    [update],
  );
  const reloadAfter = (ask: () => Promise<void>) => (): void =>
    void ask().then(reload, (error) => setProblem(asFault(error).message));

  useEffect(() => {
    reload();
    return library.watch(reload);
  }, [reload]);
  useOnReturn(reload);

  return {
    listing,
    problem,
    reload,
    loadMore: () =>
      update(async (before) => before && extend(before, PAGE_SIZE)),
    allowMore: reloadAfter(() => library.allowMore()),
    openSettings: reloadAfter(() => library.openSettings()),
  };
}
