import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, Text, View } from "react-native";
import { playback, usePlaybackStore } from "@/store/playbackStore";
import { colours } from "@/theme/colours";
import { radius, space, type } from "@/theme/theme";
import { Chip } from "../Chip";

/** Says why the picture is not moving, when it should be. */
export function StageStatus(): ReactElement | null {
  const isLoading = usePlaybackStore((state) => state.status === "loading");
  const problem = usePlaybackStore((state) => state.problem);
  if (problem)
    return (
      <View role="alert" style={styles.problem}>
        <Text style={styles.text}>{problem}</Text>
        <Chip label="Try again" icon="refresh" onPress={playback.reload} />
      </View>
    );
  if (!isLoading) return null;
  return (
    <ActivityIndicator
      aria-label="Loading the picture"
      color={colours.onPrimary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  problem: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colours.shade,
  },
  text: { ...type.quiet, color: colours.text, textAlign: "center" },
  spinner: {
    position: "absolute",
    top: space.sm,
    right: space.sm,
    pointerEvents: "none",
  },
});
