import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Nudge } from "@/mix/labels/gesture";
import type { Label } from "@/mix/schema/label";
import { nudgeLabel } from "@/store/labels/edits";
import { NUDGE_NAMES } from "../names";
import { Tool } from "./Tool";

const ROWS: Nudge[][] = [
  ["left", "right", "up", "down", "centre"],
  ["smaller", "larger", "turnLeft", "turnRight", "reset"],
];

/** All that a gesture does, as buttons. */
export function PlacePage({ label }: { label: Label }): ReactElement {
  return (
    <>
      {ROWS.map((nudges) => (
        <View key={nudges[0]} style={styles.row}>
          {nudges.map((nudge) => (
            <Tool
              key={nudge}
              raised
              {...NUDGE_NAMES[nudge]}
              onPress={() => nudgeLabel(label.id, nudge)}
            />
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6, marginBottom: 6 },
});
