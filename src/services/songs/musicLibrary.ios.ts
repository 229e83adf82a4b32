import { Fault } from "@/mix/fault";
import { mediaTools } from "../../../modules/media-tools";
import { makeFile, newFolderIn, TEMPORARY } from "../files/folders";
import type { SongService } from "./types";

export const musicLibrary: Omit<SongService, "pickFile"> = {
  async listTracks() {
    if (!(await mediaTools.requestSongAccess())) return null;
    const songs = await mediaTools.listSongs();
    return songs.map((song) => ({ ...song, artist: song.artist || null }));
  },

  async openTrack({ id, title, isProtected }) {
    if (isProtected)
      throw new Fault(
        "protected",
        "This song is copy-protected, so it cannot be used in a video.",
      );
    const folder = newFolderIn(TEMPORARY);
    const copy = await makeFile(folder, "song.m4a", async (target) => {
      if (await mediaTools.copySong(id, target.uri)) return;
      throw new Fault(
        "missing",
        "This song is not on the phone. Download it in Music first.",
      );
    });
    return { uri: copy.uri, fileName: `${title}.m4a` };
  },
};
