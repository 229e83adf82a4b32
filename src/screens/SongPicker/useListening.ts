import { useNavigation } from "@react-navigation/native";
import { useEvent } from "expo";
import { useVideoPlayer, type VideoPlayer } from "expo-video";
import { useCallback, useEffect } from "react";
import { useLoaded } from "@/hooks/useLoaded";
import { files } from "@/services/files/files";

interface Listening {
  player: VideoPlayer;
  isReady: boolean;
  isPlaying: boolean;
  toggle(): void;
}

/** Plays a song for as long as its screen is in front. */
export function useListening(songUri: string): Listening {
  const source = useLoaded(
    useCallback(() => files.playable(songUri), [songUri]),
  );
  const player = useVideoPlayer(source, (created) => {
    created.loop = true;
  });
  const { isPlaying } = useEvent(player, "playingChange", { isPlaying: false });
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener("blur", () => player.pause()),
    [navigation, player],
  );
  return {
    player,
    isReady: source !== null,
    isPlaying,
    toggle: () => (isPlaying ? player.pause() : player.play()),
  };
}
