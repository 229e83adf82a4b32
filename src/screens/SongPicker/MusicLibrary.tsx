import { useState, type ReactElement } from "react";
import { ActivityIndicator, FlatList, StyleSheet, Text } from "react-native";
import { Searchbar } from "react-native-paper";
import { Notice } from "@/components/Notice";
import type { Song } from "@/mix/schema/song";
import type { Track } from "@/services/songs/types";
import { chooseTrack } from "@/store/songChoice";
import { colours } from "@/theme/colours";
import { radius, space, type } from "@/theme/theme";
import { TrackRow } from "./TrackRow";
import { useTracks } from "./useTracks";

/** A list longer than this gets a search field. */
const GLANCEABLE_TRACKS = 12;
const SAME_LENGTH_SEC = 1;

interface MusicLibraryProps {
  song: Song | null;
}

const isTrackOf = (song: Song | null, track: Track): boolean =>
  song?.source === "library" &&
  song.title === track.title &&
  Math.abs(song.durationSec - track.durationSec) < SAME_LENGTH_SEC;

const matches = (track: Track, query: string): boolean =>
  `${track.title} ${track.artist ?? ""}`
    .toLowerCase()
    .includes(query.trim().toLowerCase());

export function MusicLibrary({ song }: MusicLibraryProps): ReactElement {
  const { listing, reload, openSettings } = useTracks();
  const [query, setQuery] = useState("");
  if (listing === "loading") {
    return <ActivityIndicator aria-label="Loading" color={colours.accent} />;
  }
  if (listing === "denied") {
    return (
      <Notice
        tone="info"
        text="Beatcut has no access to your music. Files still work."
        action={{ label: "Open settings", onPress: openSettings }}
      />
    );
  }
  if (listing instanceof Error) {
    return (
      <Notice
        tone="error"
        text={listing.message}
        action={{ label: "Try again", onPress: reload }}
      />
    );
  }
  return (
    <>
      {listing.length > GLANCEABLE_TRACKS && (
        <Searchbar
          aria-label="Search your music"
          placeholder="Title or artist"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <FlatList
        role="radiogroup"
        aria-label="Music library"
        data={listing.filter((track) => matches(track, query))}
        extraData={song}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <Text style={type.quiet}>
            {query
              ? "No song matches that."
              : "There are no songs here. Choose one from your files."}
          </Text>
        }
        renderItem={({ item }) => (
          <TrackRow
            track={item}
            isChosen={isTrackOf(song, item)}
            onPress={() => void chooseTrack(item)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { borderRadius: radius.card, marginVertical: space.xs },
});
