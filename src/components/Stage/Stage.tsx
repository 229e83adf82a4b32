import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { space } from "@/theme/theme";
import { placeAt } from "./placeAt";
import { StageStatus } from "./StageStatus";
import { useStage } from "./useStage";

interface StageProps {
  /** Drawn exactly over the picture. */
  children?: ReactNode;
}

/** Holds a place for the picture, which `StageSurface` draws above the screen. */
export function Stage({ children }: StageProps): ReactElement {
  const isFocused = useIsFocused();
  const { placeholder, measure, rect } = useStage(isFocused);
  return (
    <View
      ref={placeholder}
      collapsable={false}
      onLayout={measure}
      style={styles.placeholder}
    >
      {isFocused && rect && (
        <Portal>
          <View
            testID="picture"
            role="region"
            aria-label="Picture"
            style={placeAt(rect)}
          >
            {children}
            <StageStatus />
          </View>
        </Portal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, marginHorizontal: space.sm },
});
