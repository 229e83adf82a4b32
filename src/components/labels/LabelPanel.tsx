import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useCardStore } from "@/store/labels/cardStore";
import { space } from "@/theme/theme";
import { AnimationPage } from "./panel/AnimationPage";
import { LabelList } from "./panel/LabelList";
import { PanelBar, type Page } from "./panel/PanelBar";
import { PlacePage } from "./panel/PlacePage";
import { RangePage } from "./panel/RangePage";
import { useSelectedLabel } from "./useLabels";

const PAGES = { animation: AnimationPage, range: RangePage, place: PlacePage };

/** The list of labels, and the pages for the selected one. Fills its parent. */
export function LabelPanel(): ReactElement {
  const isTyping = useCardStore((state) => state.card !== null);
  const selected = useSelectedLabel();
  const [page, setPage] = useState<Page | null>(null);
  if (page && !selected) setPage(null);
  if (isTyping) return <View style={styles.panel} />;

  const Shown = page && PAGES[page];
  return (
    <View style={styles.panel}>
      <PanelBar selected={selected} page={page} onPage={setPage} />
      {Shown && selected ? (
        <ScrollView contentContainerStyle={styles.page}>
          <Shown key={selected.id} label={selected} />
        </ScrollView>
      ) : (
        <LabelList />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  page: { paddingHorizontal: space.md },
});
