import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ENTRANCE_MS, type Label } from "@/mix/schema/label";
import { attendTo, changeLabel } from "@/store/labels/edits";
import { replay, type Moment } from "@/store/labels/replay";
import { space } from "@/theme/theme";
import { ValueSlider } from "../../ValueSlider";
import { entranceName, entranceOf, ENTRANCES } from "../names";
import { SwitchRow } from "./SwitchRow";
import { Tool } from "./Tool";

export function AnimationPage({ label }: { label: Label }): ReactElement {
  const [slidMs, setSlidMs] = useState<number | null>(null);
  const ms = slidMs ?? label.entranceMs;
  const isStill = label.entrance === "none";
  const animate = (change: Partial<Label>, moment: Moment | false): void => {
    changeLabel(label.id, change);
    if (moment) void replay(label.id, moment);
    else attendTo(label.id);
  };
  return (
    <>
      <View role="radiogroup" aria-label="Entrance" style={styles.row}>
        {ENTRANCES.map((one) => (
          <Tool
            key={one.name}
            name={one.name}
            label={entranceName(one)}
            icon={one.icon}
            raised
            selected={one === entranceOf(label)}
            onPress={() => {
              const { entrance, slideDir } = one;
              animate(
                { entrance, slideDir },
                entrance !== "none" && "entrance",
              );
            }}
          />
        ))}
      </View>
      {!isStill && (
        <ValueSlider
          label="Duration"
          value={ms}
          valueText={`${ms} ms`}
          {...ENTRANCE_MS}
          step={50}
          onChange={setSlidMs}
          onRelease={(value) => {
            setSlidMs(null);
            animate({ entranceMs: Math.round(value) }, "entrance");
          }}
        />
      )}
      <View style={styles.row}>
        <SwitchRow
          label="Leave the way it came"
          isOn={label.leaves}
          disabled={isStill}
          onChange={(leaves) => animate({ leaves }, leaves && "exit")}
        />
        <SwitchRow
          label="Pulse on the beat"
          isOn={label.pulses}
          onChange={(pulses) => animate({ pulses }, pulses && "pulse")}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.xs + 2 },
});
