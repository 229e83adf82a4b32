import { useEffect, useRef, type RefObject } from "react";
import type { FlatList, ScrollViewProps } from "react-native";
import { usePlaybackStore } from "@/store/playbackStore";
import { BEAT_WIDTH, offsetIn, tileAt, type Tile } from "./tileLayout";

interface Following extends Pick<ScrollViewProps, "onLayout" | "onScroll"> {
  ref: RefObject<FlatList<Tile> | null>;
}

/** Props for a list that turns the page whenever the playhead moves out of sight. */
export function useFollowPlayhead(tiles: Tile[]): Following {
  const ref = useRef<FlatList<Tile>>(null);
  const view = useRef({ left: 0, width: 0 });

  const reveal = (frame: number): void => {
    const tile = tileAt(tiles, frame);
    const { left, width } = view.current;
    if (!tile || width === 0) return;
    const x = tile.left + offsetIn(tile, frame);
    if (x >= left && x <= left + width - BEAT_WIDTH / 2) return;
    view.current.left = Math.max(0, x - BEAT_WIDTH);
    ref.current?.scrollToOffset({ offset: view.current.left, animated: false });
  };
  useEffect(() =>
    usePlaybackStore.subscribe(({ frame }, before) => {
      if (frame !== before.frame) reveal(frame);
    }),
  );

  return {
    ref,
    onLayout: ({ nativeEvent }) => {
      view.current.width = nativeEvent.layout.width;
      reveal(usePlaybackStore.getState().frame);
    },
    onScroll: ({ nativeEvent }) => {
      view.current.left = nativeEvent.contentOffset.x;
    },
  };
}
