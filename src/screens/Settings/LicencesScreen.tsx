import { useState, type ReactElement } from "react";
import { Text } from "react-native";
import { Dialog } from "@/components/Dialog";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { type } from "@/theme/theme";
import { loadLicences, type Licence } from "./licences";

export function LicencesScreen(): ReactElement {
  const [shown, setShown] = useState<Licence | null>(null);
  return (
    <Screen title="Licences" scrolls>
      <RowGroup>
        {loadLicences().map((licence) => (
          <ListRow
            key={licence.name}
            title={licence.name}
            detail={licence.kind}
            onPress={() => setShown(licence)}
          />
        ))}
      </RowGroup>
      {shown && (
        <Dialog title={shown.name} visible onClose={() => setShown(null)}>
          <Text selectable style={type.quiet}>
            {shown.text}
          </Text>
        </Dialog>
      )}
    </Screen>
  );
}
