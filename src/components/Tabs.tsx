import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { colours } from "@/theme/colours";
import { HEADING_FONT, space } from "@/theme/theme";
import { Tappable } from "./Tappable";

interface TabsProps<Name extends string> {
  names: readonly Name[];
  current: Name;
  onChange: (name: Name) => void;
}

export function Tabs<Name extends string>({
  names,
  current,
  onChange,
}: TabsProps<Name>): ReactElement {
  return (
    <View role="tablist" style={styles.tabs}>
      {names.map((name) => (
        <Tappable
          key={name}
          role="tab"
          aria-selected={name === current}
          onPress={() => onChange(name)}
          style={[styles.tab, name === current && styles.currentTab]}
        >
          <Text style={[styles.name, name === current && styles.currentName]}>
            {name}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: "row" },
  tab: {
    paddingHorizontal: space.md,
    borderBottomWidth: 2,
    borderBottomColor: "transparent",
  },
  currentTab: { borderBottomColor: colours.accent },
  name: { fontFamily: HEADING_FONT, fontSize: 14, color: colours.quiet },
  currentName: { color: colours.text },
});
