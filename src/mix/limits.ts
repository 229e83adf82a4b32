/** Input past these is refused before it is decoded. */
export const MAX_SONG_SEC = 20 * 60;
export const MAX_SONG_BYTES = 500 * 2 ** 20;
export const MAX_PHOTO_PIXELS = 210_000_000;
export const MAX_PHOTO_BYTES = 200 * 2 ** 20;
export const MAX_CLIP_BYTES = 64 * 2 ** 30;
