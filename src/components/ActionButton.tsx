import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "react-native-paper";
import { colours } from "@/theme/colours";
import { HEADING_FONT, radius } from "@/theme/theme";
import { Icon, type IconName } from "./Icon";

interface ActionButtonProps {
  label: string;
  icon?: IconName;
  /** "main" is for the one action that a screen is about. */
  kind?: "main" | "plain" | "danger";
  /** Shares a row equally with its neighbours. */
  grows?: boolean;
  disabled?: boolean;
  loading?: boolean;
  onPress: () => void;
}

export function ActionButton({
  label,
  icon,
  kind = "main",
  grows = false,
  ...press
}: ActionButtonProps): ReactElement {
  return (
    <Button
      mode={kind === "main" ? "contained" : "contained-tonal"}
      textColor={kind === "danger" ? colours.danger : undefined}
      buttonColor={kind === "danger" ? colours.background : undefined}
      icon={icon && (({ color }) => <Icon name={icon} colour={color} />)}
      style={[styles.button, grows && styles.grows]}
      contentStyle={styles.content}
      labelStyle={styles.label}
      {...press}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.card },
  grows: { flex: 1 },
  content: { minHeight: 48 },
  label: { fontFamily: HEADING_FONT, fontSize: 16, fontWeight: "normal" },
});
