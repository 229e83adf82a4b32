import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { AssetThumbnail } from "@/components/AssetThumbnail";
import { Icon } from "@/components/Icon";
import { Tappable } from "@/components/Tappable";
import { pickSummary } from "@/mix/picks";
import type { Mix } from "@/mix/schema/mix";
import { colours } from "@/theme/colours";
import { radius, space, type } from "@/theme/theme";

interface DraftCardProps {
  draft: Mix;
  onPress: () => void;
}

export function DraftCard({ draft, onPress }: DraftCardProps): ReactElement {
  const [first] = draft.media;
  const details = [pickSummary(draft.media), draft.song?.title]
    .filter(Boolean)
    .join(" · ");
  return (
    <Tappable onPress={onPress} style={styles.card}>
      <View style={styles.cover}>
        {first && <AssetThumbnail {...first} id={first.assetId} />}
      </View>
      <View style={styles.words}>
        <Text style={styles.title}>Continue your mix</Text>
        <Text numberOfLines={1} style={type.quiet}>
          {details}
        </Text>
      </View>
      <Icon name="chevron-right" size={24} colour={colours.quiet} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.surface,
  },
  cover: {
    width: 52,
    height: 52,
    overflow: "hidden",
    borderRadius: radius.chip,
    backgroundColor: colours.raised[1],
  },
  words: { flex: 1, gap: 2 },
  title: { ...type.heading, fontSize: 16 },
});
