import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { colours } from "@/theme/colours";
import { space, type } from "@/theme/theme";
import { Icon, type IconName } from "./Icon";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills a screen that has nothing else to show: empty, denied or failed. */
export function EmptyState({
  icon,
  title,
  text,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={44} colour={colours.accent} />
      <Text role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      <Text style={styles.text}>{text}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
    padding: space.xl,
  },
  title: { ...type.heading, textAlign: "center" },
  text: { ...type.body, color: colours.quiet, textAlign: "center" },
});
