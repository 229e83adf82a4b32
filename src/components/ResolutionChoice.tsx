import { useEffect, type ReactElement } from "react";
import { useDeviceReport } from "@/hooks/useDeviceReport";
import type { Resolution } from "@/mix/schema/settings";
import { resolutionName } from "@/mix/wording";
import { Choice } from "./Choice";

interface ResolutionChoiceProps {
  value: Resolution;
  onChange: (value: Resolution) => void;
}

/** Offers only what the device can encode, and steps down to it if need be. */
export function ResolutionChoice({
  value,
  onChange,
}: ResolutionChoiceProps): ReactElement {
  const encodable = useDeviceReport()?.resolutions ?? [];
  const offered = encodable.length > 0 ? encodable : [value];
  const largest = Math.max(...offered) as Resolution;
  useEffect(() => {
    if (value > largest) onChange(largest);
  }, [value, largest, onChange]);
  return (
    <Choice
      label="Resolution"
      options={offered.map((size) => ({
        value: size,
        label: resolutionName(size),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
