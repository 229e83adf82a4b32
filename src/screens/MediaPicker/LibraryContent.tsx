import { useState, type ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { EmptyState } from "@/components/EmptyState";
import type { LibraryAsset } from "@/services/library/types";
import { ownFiles } from "@/services/ownFiles/ownFiles";
import { removeFile } from "@/store/addingFiles";
import { colours } from "@/theme/colours";
import { AssetGrid } from "./AssetGrid";
import { Peek } from "./Peek";
import type { LibraryView } from "./useLibrary";
import type { PickMark } from "./usePicks";

interface LibraryContentProps {
  library: LibraryView;
  marks: Map<string, PickMark>;
}

/** The grid, or why there is none. */
export function LibraryContent({
  library,
  marks,
}: LibraryContentProps): ReactElement {
  const [peeked, setPeeked] = useState<LibraryAsset | null>(null);
  const { listing, problem } = library;
  if (problem) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Your library could not be read"
        text={problem}
      >
        <ActionButton label="Try again" onPress={library.reload} />
      </EmptyState>
    );
  }
  if (!listing) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={colours.accent}
        style={styles.loading}
      />
    );
  }
  if (listing.access === "denied") {
    return (
      <EmptyState
        icon="image-lock-outline"
        title="Allow access to your library"
        text="Beatcut needs your videos and photos to make a mix. They never leave this device."
      >
        <ActionButton
          icon="cog-outline"
          label="Open settings"
          onPress={library.openSettings}
        />
      </EmptyState>
    );
  }
  if (listing.assets.length === 0 && listing.nextOffset === null) {
    return (
      <EmptyState
        icon="image-multiple-outline"
        title="No videos or photos yet"
        text="Whatever you film or allow will show up here."
      />
    );
  }
  const remove = (asset: LibraryAsset) => (): void => {
    setPeeked(null);
    void removeFile(asset);
  };
  return (
    <>
      <AssetGrid
        assets={listing.assets}
        marks={marks}
        onPeek={setPeeked}
        onEndReached={library.loadMore}
      />
      {peeked && (
        <Peek
          asset={peeked}
          onRemove={ownFiles?.owns(peeked.id) ? remove(peeked) : undefined}
          onClose={() => setPeeked(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ loading: { flex: 1 } });
