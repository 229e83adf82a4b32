import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Mix } from "@/mix/schema/mix";
import { colours } from "@/theme/colours";
import { radius, TARGET } from "@/theme/theme";
import { AssetThumbnail } from "../AssetThumbnail";

interface MixCoverProps {
  mix: Mix;
}

export function MixCover({ mix }: MixCoverProps): ReactElement {
  const item = mix.media.find(({ missing }) => !missing);
  return (
    <View style={styles.cover}>
      {item && <AssetThumbnail {...item} id={item.assetId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    width: TARGET,
    height: TARGET,
    borderRadius: radius.chip,
    backgroundColor: colours.raised[1],
    overflow: "hidden",
  },
});
