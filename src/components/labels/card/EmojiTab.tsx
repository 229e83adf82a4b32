import { useMemo, useState, type ReactElement } from "react";
import { TextInput, View } from "react-native";
import { recentEmoji, searchEmoji, type Pickable } from "@/mix/labels/emoji";
import { clamp } from "@/mix/math";
import { emojiInTone } from "@/services/labelFonts/emojiList";
import { useHabitStore } from "@/store/labels/habitStore";
import { colours } from "@/theme/colours";
import { TARGET } from "@/theme/theme";
import { CardHeader } from "./CardHeader";
import { EmojiBar, RECENT } from "./EmojiBar";
import { EmojiGrid } from "./EmojiGrid";
import { fieldStyles } from "./fieldStyles";

interface EmojiTabProps {
  /** What card and picture share, in points. */
  room: number;
  onPick: (emoji: string) => void;
  onErase: () => void;
}

/** Half a row shows that the grid scrolls. */
const gridHeight = (room: number): number =>
  TARGET * clamp(Math.floor((room * 0.45) / TARGET - 2.5) + 0.5, 1, 4.5);

export function EmojiTab({
  room,
  onPick,
  onErase,
}: EmojiTabProps): ReactElement {
  const skinTone = useHabitStore((state) => state.skinTone);
  // As they were on opening, so that none moves away under the finger.
  const [recent, setRecent] = useState(useHabitStore.getState().recentEmoji);
  const [group, setGroup] = useState(RECENT);
  const [query, setQuery] = useState("");
  const isSearching = query.trim() !== "";

  const all = useMemo(() => emojiInTone(skinTone), [skinTone]);
  const shown = useMemo((): Pickable[] => {
    if (isSearching) return searchEmoji(all, query);
    if (group !== RECENT) return all.filter((one) => one.group === group);
    return recentEmoji(all, recent);
  }, [all, group, isSearching, query, recent]);

  return (
    <>
      <CardHeader tab="Emoji">
        <View style={fieldStyles.field}>
          <TextInput
            aria-label="Search emoji"
            placeholder="Search emoji"
            placeholderTextColor={colours.quiet}
            autoCorrect={false}
            autoCapitalize="none"
            disableFullscreenUI
            keyboardAppearance="dark"
            returnKeyType="search"
            maxFontSizeMultiplier={1.3}
            value={query}
            onChangeText={setQuery}
            style={fieldStyles.input}
          />
        </View>
      </CardHeader>
      <EmojiGrid
        key={isSearching ? query : group}
        emoji={shown}
        height={gridHeight(room)}
        onPick={onPick}
      />
      <EmojiBar
        group={isSearching ? null : group}
        onGroup={(chosen) => {
          setRecent(useHabitStore.getState().recentEmoji);
          setQuery("");
          setGroup(chosen);
        }}
        onErase={onErase}
      />
    </>
  );
}
