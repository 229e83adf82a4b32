import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";
import { colours } from "@/theme/colours";
import { radius } from "@/theme/theme";
import { Icon, type IconName } from "../../Icon";
import { Tappable } from "../../Tappable";

interface ToolProps {
  name: string;
  /** The accessible name, where `name` is too short to stand alone. */
  label?: string;
  icon: IconName;
  /** Makes it one of several. */
  selected?: boolean;
  /** On a tile of its own. */
  raised?: boolean;
  colour?: string;
  disabled?: boolean;
  onPress: () => void;
}

/** An icon over its name. Tools share a row equally. */
export function Tool({
  name,
  label = name,
  icon,
  selected,
  raised,
  colour = colours.text,
  ...press
}: ToolProps): ReactElement {
  const ink = selected ? colours.onPrimary : colour;
  return (
    <Tappable
      role={selected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={selected}
      style={[
        styles.tool,
        raised && styles.raised,
        selected && styles.selected,
      ]}
      {...press}
    >
      <Icon name={icon} size={19} colour={ink} />
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={[styles.name, { color: ink }]}
      >
        {name}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tool: { flex: 1, alignItems: "center", gap: 1, borderRadius: radius.chip },
  raised: { backgroundColor: colours.raised[1] },
  selected: { backgroundColor: colours.primary },
  name: { fontSize: 10.5, fontWeight: "600" },
});
