import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colours } from "@/theme/colours";
import { radius } from "@/theme/theme";
import { Icon, type IconName } from "../../Icon";
import { Tappable } from "../../Tappable";

interface KeyProps {
  label: string;
  role?: "button" | "radio" | "tab";
  selected?: boolean;
  /** Either an icon or children. */
  icon?: IconName;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** One of the card's small controls: a thumb-sized target around a tile. */
export function Key({
  label,
  role = "button",
  selected = false,
  icon,
  children,
  style,
  onPress,
}: KeyProps): ReactElement {
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={role === "radio" ? selected : undefined}
      aria-selected={role === "tab" ? selected : undefined}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.tile, selected && styles.selected, style]}>
        {icon && (
          <Icon
            name={icon}
            size={22}
            colour={selected ? colours.onPrimary : colours.quiet}
          />
        )}
        {children}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: "center", paddingHorizontal: 3 },
  tile: {
    minWidth: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.chip,
  },
  selected: { backgroundColor: colours.raised[3] },
});
