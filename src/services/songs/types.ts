export interface Track {
  id: string;
  title: string;
  artist: string | null;
  durationSec: number;
  isProtected: boolean;
}

export interface SongFile {
  /** Readable by the file service. */
  uri: string;
  fileName: string;
}

export interface SongService {
  /** The music library, or null when access to it is denied. */
  listTracks(): Promise<Track[] | null>;
  /** Rejects with a `Fault` for a protected track. */
  openTrack(track: Track): Promise<SongFile>;
  /** null when the person closes the picker. */
  pickFile(): Promise<SongFile | null>;
}
