import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { editLabel } from "@/store/labels/cardStore";
import {
  duplicateLabel,
  removeLabel,
  restackLabel,
} from "@/store/labels/edits";
import { useMixStore } from "@/store/mixStore";
import { colours } from "@/theme/colours";
import { Tool } from "./Tool";

/** Takes the place of a row's contents, so that no menu covers the picture. */
export function RowActions({ id }: { id: string }): ReactElement {
  const labels = useMixStore((state) => state.mix.labels);
  return (
    <View style={styles.actions}>
      <Tool
        name="Edit"
        label="Edit label"
        icon="pencil-outline"
        onPress={() => editLabel(id)}
      />
      <Tool
        name="Duplicate"
        icon="content-copy"
        onPress={() => duplicateLabel(id)}
      />
      <Tool
        name="Forward"
        label="Bring forward"
        icon="arrange-bring-forward"
        disabled={labels.at(-1)?.id === id}
        onPress={() => restackLabel(id, 1)}
      />
      <Tool
        name="Back"
        label="Send back"
        icon="arrange-send-backward"
        disabled={labels[0]?.id === id}
        onPress={() => restackLabel(id, -1)}
      />
      <Tool
        name="Delete"
        icon="trash-can-outline"
        colour={colours.danger}
        onPress={() => removeLabel(id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1, flexDirection: "row" },
});
