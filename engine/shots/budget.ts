/** What a second of a clip takes to read and decode. */
export interface Load {
  pixelsASecond: number;
  bytesASecond: number;
}

/** Rough seconds of one processor core, or of a phone's bridge. */
const [SEC_A_PIXEL, SEC_A_BYTE] = [1.3e-9, 8e-8];
/** The work that a survey may spend for each second of the mix. */
const WORK_A_SECOND = 0.2;
/** Heavy footage may overspend this much to see at least what the mix shows. */
const MOST_OVERSPEND = 2.5;
/** Seeing more than this many times what is shown finds little that is better. */
const MOST_CHOICE = 6;
const LEAST_SEC = 1.2;

/** How many seconds to look at, of a clip that will fill `shareSec` of the mix. */
export function secondsToSee(shareSec: number, load: Load): number {
  const cost =
    load.pixelsASecond * SEC_A_PIXEL + load.bytesASecond * SEC_A_BYTE;
  const affordable = WORK_A_SECOND / cost;
  const choice = Math.max(
    affordable,
    Math.min(1.25, MOST_OVERSPEND * affordable),
  );
  return Math.max(LEAST_SEC, shareSec * Math.min(MOST_CHOICE, choice));
}

/** Shares of a clip's length that stay evenly spread however many are taken. */
export const spreadPlace = (index: number): number =>
  (0.382 + index * 0.618034) % 1;
