import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { closeCard, showTab, type CardTab } from "@/store/labels/cardStore";
import { colours } from "@/theme/colours";
import { radius } from "@/theme/theme";
import { Icon } from "../../Icon";
import { Key } from "./Key";

const TABS = [
  { label: "Text", icon: "format-text" },
  { label: "Emoji", icon: "emoticon-outline" },
] as const;

interface CardHeaderProps {
  tab: CardTab;
  /** The tab's field. */
  children: ReactNode;
}

export function CardHeader({ tab, children }: CardHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <View role="tablist" style={styles.row}>
        {TABS.map((key) => (
          <Key
            key={key.label}
            role="tab"
            selected={key.label === tab}
            onPress={() => showTab(key.label)}
            {...key}
          />
        ))}
      </View>
      {children}
      <Key label="Done" style={styles.done} onPress={closeCard}>
        <Icon name="check" size={22} colour={colours.onPrimary} />
      </Key>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  done: { borderRadius: radius.pill, backgroundColor: colours.primary },
});
