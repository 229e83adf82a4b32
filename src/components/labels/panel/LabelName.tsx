import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { FONTS } from "@/mix/labels/fonts";
import { contrast, inksOf } from "@/mix/labels/inks";
import { oneLine } from "@/mix/labels/text";
import type { Label } from "@/mix/schema/label";
import { labelFonts } from "@/services/labelFonts/labelFonts";
import { colours } from "@/theme/colours";

function groundFor(label: Label): string | undefined {
  const { letters, around } = inksOf(label);
  if (label.finish === "backing") return around;
  const isLost = contrast(letters, colours.surface) < 4.5;
  return isLost ? colours.onPrimary : undefined;
}

/** A label's text on one line, in its own font and colours. */
export function LabelName({ label }: { label: Label }): ReactElement {
  const ground = label.isEmoji ? undefined : groundFor(label);
  return (
    <View style={styles.room}>
      <View
        style={[
          styles.shrinks,
          ground !== undefined && [styles.ground, { backgroundColor: ground }],
        ]}
      >
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={{
            fontFamily: labelFonts.family(label.fontId),
            fontSize: label.isEmoji ? 22 : 15 * FONTS[label.fontId].size,
            lineHeight: 28,
            paddingRight: 2,
            color: inksOf(label).letters,
          }}
        >
          {oneLine(label.text)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, flexDirection: "row" },
  ground: { paddingLeft: 7, paddingRight: 5, borderRadius: 7 },
  shrinks: { flexShrink: 1 },
});
