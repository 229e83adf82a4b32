import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, Text, View } from "react-native";
import { usePickingStore } from "@/store/picking";
import { colours } from "@/theme/colours";
import { space, type } from "@/theme/theme";

interface PendingCoverProps {
  assetId: string;
}

/** Lies on a tile while its file is fetched from the cloud or converted. */
export function PendingCover({ assetId }: PendingCoverProps): ReactElement {
  const percent = usePickingStore(({ pending, progress }) =>
    pending[0]?.asset.id === assetId ? Math.round(progress * 100) : 0,
  );
  return (
    <View style={styles.cover}>
      <ActivityIndicator aria-label="Reading" color={colours.onPrimary} />
      {percent > 0 && percent < 100 && (
        <Text style={styles.percent}>{percent}%</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    backgroundColor: colours.scrim,
  },
  percent: { ...type.time, color: colours.onPrimary },
});
