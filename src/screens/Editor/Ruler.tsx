import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { clockTime } from "@/mix/time";
import { colours } from "@/theme/colours";
import { type } from "@/theme/theme";
import type { Tick } from "./tileLayout";

interface RulerProps {
  ticks: Tick[];
}

/** One tile's stretch of the ruler: a mark for each beat, a time for each bar. */
export function Ruler({ ticks }: RulerProps): ReactElement {
  return (
    <View aria-hidden style={styles.ruler}>
      {ticks.map(({ x, seconds, startsBar }) => (
        <View
          key={seconds}
          style={[styles.beat, startsBar && styles.bar, { left: x }]}
        >
          {startsBar && (
            <Text allowFontScaling={false} style={styles.time}>
              {clockTime(Math.floor(seconds))}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { height: 28 },
  beat: {
    position: "absolute",
    bottom: 4,
    height: 6,
    borderLeftWidth: 1,
    borderLeftColor: colours.faint,
  },
  bar: { height: 18, borderLeftColor: colours.quiet },
  time: { ...type.time, fontSize: 11, paddingLeft: 4 },
});
