/** What iOS 17.0, the oldest that the app runs on, can draw. */
export const SYSTEM_EMOJI_VERSION = 15;
