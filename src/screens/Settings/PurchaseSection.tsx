import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { TierBadge } from "@/components/TierBadge";
import {
  clearAnswer,
  restorePurchases,
  usePurchaseStore,
} from "@/store/purchaseStore";
import { useUpgradeStore } from "@/store/upgradeStore";
import { space } from "@/theme/theme";

export function PurchaseSection(): ReactElement {
  const { isBusy, answer } = usePurchaseStore();
  const isSheetOpen = useUpgradeStore((state) => state.reason !== null);
  useEffect(clearAnswer, [isSheetOpen]);
  return (
    <Section caption="Purchases">
      <View style={styles.parts}>
        <RowGroup>
          <ListRow title="Your tier" trailing={<TierBadge />} />
        </RowGroup>
        {answer && !isSheetOpen && <Notice {...answer} />}
        <ActionButton
          label="Restore purchases"
          kind="plain"
          loading={isBusy}
          disabled={isBusy}
          onPress={restorePurchases}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ parts: { gap: space.sm } });
