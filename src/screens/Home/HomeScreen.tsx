import type { ReactElement } from "react";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";

export function HomeScreen(): ReactElement {
  return (
    <Screen title="Beatcut" hasBack={false}>
      <EmptyState icon="music" title="Beatcut" text="Cut to the beat." />
    </Screen>
  );
}
