import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Chip } from "@/components/Chip";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { ResolutionChoice } from "@/components/ResolutionChoice";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import type { Resolution } from "@/mix/schema/settings";
import { sizeText } from "@/mix/wording";
import { usePreferencesStore } from "@/store/preferencesStore";
import { DeviceSection } from "./DeviceSection";
import { FavouritesSection } from "./FavouritesSection";
import { PurchaseSection } from "./PurchaseSection";
import { useCache } from "./useCache";

const setDefault = (defaultResolution: Resolution): void =>
  void usePreferencesStore.setState({ defaultResolution });

export function SettingsScreen(): ReactElement {
  const { navigate } = useNavigation();
  const resolution = usePreferencesStore((state) => state.defaultResolution);
  const { bytes, problem, clear } = useCache();
  return (
    <Screen title="Settings" scrolls>
      <PurchaseSection />
      <Section caption="Default resolution">
        <ResolutionChoice value={resolution} onChange={setDefault} />
      </Section>
      <FavouritesSection />
      <Section caption="Storage">
        <RowGroup>
          <ListRow
            title={bytes === null ? "Cache" : `Cache: ${sizeText(bytes)}`}
            detail={problem ?? "Temporary files. Clearing keeps your mixes."}
            trailing={
              <Chip label="Clear" disabled={bytes === 0} onPress={clear} />
            }
          />
        </RowGroup>
      </Section>
      <DeviceSection />
      <RowGroup>
        <ListRow
          title="Licences"
          leading={<Icon name="text-box-outline" />}
          onPress={() => navigate("Licences")}
        />
      </RowGroup>
    </Screen>
  );
}
