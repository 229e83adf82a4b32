import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Portal } from "react-native-paper";
import { useCardStore } from "@/store/labels/cardStore";
import { OpenCard } from "./card/OpenCard";

function CardWhenOpen(): ReactElement | null {
  const card = useCardStore((state) => state.card);
  return card && <OpenCard {...card} />;
}

/**
 * The small card that adds or edits a label. Its portal is there beforehand,
 * so that the field has focus within the tap that opens it.
 */
export function LabelCard(): ReactElement | null {
  if (!useIsFocused()) return null;
  return (
    <Portal>
      <CardWhenOpen />
    </Portal>
  );
}
