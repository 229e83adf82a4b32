import { nanoid } from "nanoid/non-secure";
import type { Song } from "@/mix/schema/song";
import { engine } from "./engine/engine";
import { files } from "./files/files";
import type { SongFile } from "./songs/types";

/** Checks that a song can be played, then copies it to where it will stay. */
export async function importSong(
  file: SongFile,
  source: Song["source"],
): Promise<Song> {
  const id = nanoid();
  engine.grant(id, file.uri);
  const { title, durationSec } = await engine.api.probeSong(id);
  const uri = await files.keep(file.uri);
  const bareName = file.fileName.replace(/(.)\.\w{1,5}$/, "$1");
  return { id, source, uri, title: title?.trim() || bareName, durationSec };
}
