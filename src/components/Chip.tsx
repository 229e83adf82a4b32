import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { colours } from "@/theme/colours";
import { radius, space } from "@/theme/theme";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

interface ChipProps {
  label: string;
  /** The accessible name, where the label is too short to stand alone. */
  name?: string;
  icon?: IconName;
  /** "radio" for one of several, "checkbox" for any of several. */
  role?: "button" | "radio" | "checkbox";
  selected?: boolean;
  /** Shows a lock. The chip still answers, usually by offering an upgrade. */
  locked?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  name = label,
  icon,
  role = "button",
  selected = false,
  locked = false,
  ...press
}: ChipProps): ReactElement {
  const ink = selected ? colours.onPrimary : colours.text;
  const shownIcon = locked ? "lock" : icon;
  return (
    <Tappable
      role={role}
      aria-label={locked ? `${name}, locked` : name}
      aria-checked={role === "button" ? undefined : selected}
      {...press}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {shownIcon && <Icon name={shownIcon} size={16} colour={ink} />}
        <Text numberOfLines={1} style={[styles.text, { color: ink }]}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.chip,
    backgroundColor: colours.raised[1],
  },
  selected: { backgroundColor: colours.primary },
  text: { fontSize: 13, fontWeight: "600" },
});
