import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useScene } from "@/hooks/useScene";
import { clockTime, FPS } from "@/mix/time";
import { playback, usePlaybackStore } from "@/store/playbackStore";
import { colours } from "@/theme/colours";
import { space, type } from "@/theme/theme";
import { IconAction } from "../IconAction";
import { ScrubBar } from "./ScrubBar";

export function Transport(): ReactElement | null {
  const scene = useScene();
  const isPaused = usePlaybackStore((state) => state.status === "paused");
  const loops = usePlaybackStore((state) => state.loops);
  const second = usePlaybackStore((state) => Math.floor(state.frame / FPS));
  if (!scene) return null;
  return (
    <View style={styles.transport}>
      <IconAction
        icon={isPaused ? "play" : "pause"}
        label={isPaused ? "Play" : "Pause"}
        onPress={isPaused ? playback.play : playback.pause}
      />
      <ScrubBar scene={scene} />
      <Text style={styles.time}>{clockTime(second)}</Text>
      <IconAction
        icon={loops ? "repeat" : "repeat-off"}
        label={loops ? "Turn loop off" : "Turn loop on"}
        colour={loops ? colours.accent : colours.quiet}
        onPress={() => playback.setLoop(!loops)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  transport: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.xs,
  },
  time: { ...type.time, minWidth: 38, textAlign: "right" },
});
