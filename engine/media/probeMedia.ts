import type { MediaFacts } from "@/mix/schema/media";
import type { FileId } from "../protocol";
import { openClip } from "./clip";
import { frameAt } from "./clipFrames";
import { blame, damaged } from "./faults";
import { readRange, sizeOf } from "./fileBytes";
import { decodePhoto, photoFormat, photoSize } from "./photo";

const HDR_TRANSFERS = ["hlg", "pq"];
const TRIAL_WIDTH = 64;

export async function probeMedia(file: FileId): Promise<MediaFacts> {
  if (await photoFormat(file)) return probePhoto(file);
  return probeClip(file).catch((error: unknown) => {
    throw blame("clip", error);
  });
}

async function probeClip(file: FileId): Promise<MediaFacts> {
  const { track, originSec } = await openClip(file);
  // Of a file that was cut short, this counts the part that is there.
  const durationSec = (await track.computeDuration()) - originSec;
  if (durationSec < 0) throw damaged("clip");
  const firstFrame = await frameAt(file, 0);
  const transfers = [await track.getColorSpace(), firstFrame.colorSpace];
  firstFrame.close();
  return {
    kind: "video",
    durationSec,
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    isHdr: transfers.some(({ transfer }) =>
      HDR_TRANSFERS.includes(`${transfer}`),
    ),
  };
}

async function probePhoto(file: FileId): Promise<MediaFacts> {
  let { width, height } = await photoSize(file);
  if (!(await isWholeJpeg(file))) {
    // Only the decoder knows whether it can, and which way up it turns it.
    const trial = await decodePhoto(file, TRIAL_WIDTH);
    if ((trial.width - trial.height) * (width - height) < 0)
      [width, height] = [height, width];
    trial.close();
  }
  return { kind: "photo", durationSec: 0, width, height, isHdr: false };
}

async function isWholeJpeg(file: FileId): Promise<boolean> {
  if ((await photoFormat(file)) !== "JPEG") return false;
  const size = await sizeOf(file);
  const [marker, kind] = await readRange(file, size - 2, size);
  return marker === 0xff && kind === 0xd9;
}
