import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { makeFile, newFolderIn, TEMPORARY } from "../files/folders";
import { musicLibrary } from "./musicLibrary";
import type { SongService } from "./types";

export const songs: SongService = {
  ...musicLibrary,

  async pickFile() {
    // Any type: the systems class Ogg, Opus and misnamed songs as other files.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const picked = assets?.[0];
    if (!picked) return null;
    const copy = await makeFile(newFolderIn(TEMPORARY), picked.name, (target) =>
      new File(picked.uri).move(target),
    );
    return { uri: copy.uri, fileName: picked.name };
  },
};
