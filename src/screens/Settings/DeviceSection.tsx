import type { ReactElement } from "react";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { useDeviceReport } from "@/hooks/useDeviceReport";
import { resolutionName } from "@/mix/wording";

const listed = (names: string[]): string => names.join(", ") || "Nothing";

/** What the engine's self-test found. */
export function DeviceSection(): ReactElement {
  const report = useDeviceReport();
  return (
    <Section caption="This device">
      {report ? (
        <RowGroup>
          <ListRow title="Reads" detail={listed(report.decodes)} />
          <ListRow
            title="Exports"
            detail={listed(report.resolutions.map(resolutionName))}
          />
          <ListRow
            title="HDR colour test"
            detail={
              report.showsHdr
                ? "Passed"
                : "Not passed: HDR clips are converted first, where the device can"
            }
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <ListRow title="Self-test" detail="No result yet" />
        </RowGroup>
      )}
    </Section>
  );
}
