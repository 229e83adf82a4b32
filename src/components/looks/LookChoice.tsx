import type { ReactElement } from "react";
import { Choice, type Option } from "../Choice";
import { LookRow } from "./LookRow";

interface LookChoiceProps<Id> {
  label: string;
  options: Option<Id>[];
  value: Id;
  compact: boolean;
  onChange: (id: Id) => void;
}

/** One look of a kind, under or beside its caption. */
export function LookChoice<Id>({
  compact,
  ...choice
}: LookChoiceProps<Id>): ReactElement {
  const chosen = choice.options.find(({ value }) => value === choice.value);
  return (
    <LookRow caption={choice.label} chosen={chosen?.label} compact={compact}>
      <Choice {...choice} scrolls={compact} />
    </LookRow>
  );
}
