import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { Choice } from "@/components/Choice";
import { entryOf } from "@/mix/catalog/catalog";
import { type } from "@/theme/theme";

interface StyleChoiceProps {
  label: string;
  entries: { id: string; name: string }[];
  /** null follows the whole mix. */
  ownId: string | null;
  mixId: string;
  onChange: (ownId: string | null) => void;
}

/** One of a cut's filter, effect and transition. The caption names what is in force. */
export function StyleChoice({
  label,
  entries,
  ownId,
  mixId,
  onChange,
}: StyleChoiceProps): ReactElement {
  const options = [
    { value: null, label: "Same as mix" },
    ...entries.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <View>
      <Text style={type.caption}>
        {label} · {entryOf(entries, ownId ?? mixId)?.name}
      </Text>
      <Choice
        scrolls
        label={`Clip ${label.toLowerCase()}`}
        options={options}
        value={ownId}
        onChange={onChange}
      />
    </View>
  );
}
