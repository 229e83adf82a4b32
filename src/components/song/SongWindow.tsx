import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import type { Settings } from "@/mix/schema/settings";
import { useMixStore } from "@/store/mixStore";
import { recut } from "@/store/planning";
import { space, type } from "@/theme/theme";
import { Chip } from "../Chip";
import { Choice, type Option } from "../Choice";
import { SongTrack } from "./SongTrack";
import { moveWindow } from "./useSongWindow";

const PACES: Option<Settings["pace"]>[] = [
  { value: "calm", label: "Calm" },
  { value: "normal", label: "Normal" },
  { value: "fast", label: "Fast" },
];

/** Which part of the song the mix uses, and how fast it is cut. */
export function SongWindow(): ReactElement | null {
  const song = useMixStore(({ mix }) => mix.song);
  const beatMap = useMixStore(({ mix }) => mix.beatMap);
  const pace = useMixStore(({ mix }) => mix.project.pace);
  const isMoved = useMixStore(({ mix }) => mix.project.songStartSec !== null);
  if (!song || !beatMap) return null;
  return (
    <View style={styles.panel}>
      <SongTrack beatMap={beatMap} durationSec={song.durationSec} />
      <View style={styles.controls}>
        <View style={styles.pace}>
          <Text style={type.caption}>Pace</Text>
          <Choice
            label="Pace"
            options={PACES}
            value={pace}
            onChange={(chosen) => void recut({ pace: chosen })}
          />
        </View>
        {isMoved && (
          <Chip label="Best part" onPress={() => void moveWindow(null)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.md },
  controls: { flexDirection: "row", justifyContent: "space-between" },
  pace: { flexDirection: "row", alignItems: "center", gap: space.sm },
});
