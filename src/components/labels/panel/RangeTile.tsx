import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";
import type { Cut } from "@/mix/schema/cut";
import { colours } from "@/theme/colours";
import { HEADING_FONT, radius, TARGET } from "@/theme/theme";
import { Tappable } from "../../Tappable";

const GAP = 4;
export const TILE_PITCH = TARGET + GAP;

interface RangeTileProps {
  cut: Cut;
  isCovered: boolean;
  onPress: () => void;
}

export function RangeTile({
  cut,
  isCovered,
  onPress,
}: RangeTileProps): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-label={`Clip ${cut.index + 1}`}
      aria-checked={isCovered}
      onPress={onPress}
      style={[styles.tile, isCovered && styles.covered]}
    >
      <Text maxFontSizeMultiplier={1.2} style={styles.number}>
        {cut.index + 1}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TARGET,
    marginRight: GAP,
    alignItems: "center",
    overflow: "hidden",
    borderRadius: radius.chip,
    borderWidth: 2,
    borderColor: "transparent",
    backgroundColor: colours.raised[1],
  },
  covered: { borderColor: colours.label },
  number: { fontFamily: HEADING_FONT, fontSize: 14, color: colours.onPrimary },
});
