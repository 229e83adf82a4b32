import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { LabelPanel } from "@/components/labels/LabelPanel";
import { LookPickers } from "@/components/looks/LookPickers";
import { Tabs } from "@/components/Tabs";
import { colours } from "@/theme/colours";
import { space } from "@/theme/theme";
import { FormatPanel } from "./FormatPanel";

const TABS = ["Labels", "Looks", "Format"] as const;
export type MixTab = (typeof TABS)[number];

interface MixPanelProps {
  tab: MixTab;
  onTab: (tab: MixTab) => void;
  onFrameChanged: () => void;
}

/** What holds for the whole mix. */
export function MixPanel({
  tab,
  onTab,
  onFrameChanged,
}: MixPanelProps): ReactElement {
  return (
    <>
      <View style={styles.header}>
        <Tabs names={TABS} current={tab} onChange={onTab} />
      </View>
      <View role="tabpanel" aria-label={tab} style={styles.body}>
        {tab === "Labels" && <LabelPanel />}
        {tab === "Looks" && <LookPickers compact />}
        {tab === "Format" && <FormatPanel onFrameChanged={onFrameChanged} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colours.outline,
  },
  body: { flex: 1 },
});
