import { Image } from "expo-image";
import { useCallback, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useLoaded } from "@/hooks/useLoaded";
import { library } from "@/services/library/library";
import type { LibraryAsset } from "@/services/library/types";

/** The library's small picture of an asset, filling its parent. */
export function AssetThumbnail({
  id,
  kind,
  fileName,
  durationSec,
}: LibraryAsset): ReactElement | null {
  const load = useCallback(
    () => library.thumbnail({ id, kind, fileName, durationSec }),
    [id, kind, fileName, durationSec],
  );
  const uri = useLoaded(load);
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      contentFit="cover"
      recyclingKey={id}
      style={styles.picture}
    />
  );
}

const styles = StyleSheet.create({
  picture: { position: "absolute", inset: 0, pointerEvents: "none" },
});
