import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { colours } from "@/theme/colours";
import { radius, space, type } from "@/theme/theme";
import { Tappable } from "../../Tappable";

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  disabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** A compact switch whose name is part of its target. */
export function SwitchRow({
  label,
  isOn,
  disabled,
  onChange,
}: SwitchRowProps): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={[styles.track, isOn && styles.on]}>
        <View style={styles.thumb} />
      </View>
      <Text style={styles.label}>{label}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: space.sm,
  },
  track: {
    width: 34,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colours.faint,
  },
  on: { alignItems: "flex-end", backgroundColor: colours.primary },
  thumb: {
    width: 16,
    height: 16,
    borderRadius: radius.pill,
    backgroundColor: colours.onPrimary,
  },
  label: {
    ...type.quiet,
    flexShrink: 1,
    fontSize: 12,
    lineHeight: 15,
    color: colours.text,
  },
});
