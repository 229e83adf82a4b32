import { memo, type ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { AssetThumbnail } from "@/components/AssetThumbnail";
import { Tappable } from "@/components/Tappable";
import { clockTime } from "@/mix/time";
import type { LibraryAsset } from "@/services/library/types";
import { pick, unpick } from "@/store/picking";
import { colours } from "@/theme/colours";
import { radius, type } from "@/theme/theme";
import { PendingCover } from "./PendingCover";
import type { PickMark } from "./usePicks";

interface AssetTileProps extends Partial<PickMark> {
  asset: LibraryAsset;
  side: number;
  onPeek: (asset: LibraryAsset) => void;
}

export const AssetTile = memo(function AssetTile({
  asset,
  side,
  place,
  isPending,
  onPeek,
}: AssetTileProps): ReactElement {
  const isPicked = place !== undefined;
  const isVideo = asset.kind === "video";
  const length = clockTime(Math.max(1, asset.durationSec));
  return (
    <Tappable
      role="checkbox"
      aria-checked={isPicked}
      aria-busy={isPending}
      aria-label={`${asset.fileName}, ${isVideo ? `video, ${length}` : "photo"}`}
      accessibilityActions={[{ name: "longpress", label: "Look closer" }]}
      onAccessibilityAction={() => onPeek(asset)}
      onPress={() => (isPicked ? unpick(asset.id) : void pick(asset))}
      onLongPress={() => onPeek(asset)}
      style={[styles.tile, { width: side, height: side }]}
    >
      <AssetThumbnail {...asset} />
      {isPending && <PendingCover assetId={asset.id} />}
      {isPicked && <View style={styles.ring} />}
      <View style={[styles.badge, isPicked && styles.pickedBadge]}>
        <Text maxFontSizeMultiplier={1.3} style={styles.place}>
          {place}
        </Text>
      </View>
      {isVideo && <Text style={styles.length}>{length}</Text>}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  tile: {
    overflow: "hidden",
    borderRadius: radius.chip,
    backgroundColor: colours.surface,
  },
  ring: {
    position: "absolute",
    inset: 0,
    borderRadius: radius.chip,
    borderWidth: 3,
    borderColor: colours.accent,
  },
  badge: {
    position: "absolute",
    top: 7,
    right: 7,
    minWidth: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 4,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colours.onPrimary,
    backgroundColor: colours.scrim,
  },
  pickedBadge: { backgroundColor: colours.primary },
  place: { ...type.time, fontWeight: "700", color: colours.onPrimary },
  length: {
    ...type.time,
    position: "absolute",
    left: 7,
    bottom: 7,
    overflow: "hidden",
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.pill,
    color: colours.onPrimary,
    backgroundColor: colours.shade,
  },
});
