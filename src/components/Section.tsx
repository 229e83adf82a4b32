import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { space, type } from "@/theme/theme";

interface SectionProps {
  caption: string;
  children: ReactNode;
}

export function Section({ caption, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} style={type.caption}>
        {caption}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.xs } });
