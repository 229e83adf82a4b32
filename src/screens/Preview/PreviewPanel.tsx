import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Chip } from "@/components/Chip";
import { LabelPanel } from "@/components/labels/LabelPanel";
import { LookPickers } from "@/components/looks/LookPickers";
import { SongWindow } from "@/components/song/SongWindow";
import { Tabs } from "@/components/Tabs";
import { clamp } from "@/mix/math";
import { shuffle } from "@/store/planning";
import { colours } from "@/theme/colours";
import { radius, space } from "@/theme/theme";

const TABS = ["Labels", "Looks", "Music"] as const;

/** The same height on every tab, so that the picture stays where it is. */
export function PreviewPanel(): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]>("Labels");
  const height = clamp(useWindowDimensions().height * 0.26, 180, 230);
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <Tabs names={TABS} current={tab} onChange={setTab} />
        <Chip label="Shuffle" icon="shuffle-variant" onPress={shuffle} />
      </View>
      <View role="tabpanel" aria-label={tab} style={{ height }}>
        {tab === "Labels" && <LabelPanel />}
        {tab === "Looks" && <LookPickers compact />}
        {tab === "Music" && <SongWindow />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: colours.surface,
  },
  header: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingLeft: space.xs,
    paddingRight: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colours.outline,
  },
});
