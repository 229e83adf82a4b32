import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

interface IconActionProps {
  icon: IconName;
  label: string;
  colour?: string;
  disabled?: boolean;
  onPress: () => void;
}

export function IconAction({
  icon,
  label,
  colour,
  ...press
}: IconActionProps): ReactElement {
  return (
    <Tappable aria-label={label} style={styles.action} {...press}>
      <Icon name={icon} size={22} colour={colour} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ action: { alignItems: "center" } });
