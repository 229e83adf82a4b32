export interface SharingService {
  /** What the button for `save` says, and what is said once it has worked. */
  saveWords: { action: string; done: string };
  /** To the photo library or, in a browser, as a download. */
  save(uri: string, fileName: string): Promise<void>;
  canShare(): Promise<boolean>;
  share(uri: string, fileName: string): Promise<void>;
}
