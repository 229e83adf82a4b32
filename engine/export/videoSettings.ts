import { canEncodeVideo, type VideoEncodingConfig } from "mediabunny";
import { VIDEO_BITRATES } from "@/mix/encoding";
import { outputSize } from "@/mix/geometry";
import type { Format, Resolution } from "@/mix/schema/settings";

/** High, Main and Constrained Baseline: some phones encode only the last. */
const PROFILES = ["6400", "4d00", "42e0"];
/** H.264 levels 3.1, 4 and 5.1. */
const LEVELS: Record<Resolution, string> = {
  720: "1f",
  1080: "28",
  2160: "33",
};
const KEY_FRAME_SEC = 2;

/** The best H.264 that the device encodes at that size, or null. */
export async function videoSettings(
  format: Format,
  resolution: Resolution,
): Promise<VideoEncodingConfig | null> {
  const size = outputSize(format, resolution);
  for (const profile of PROFILES) {
    const options = {
      bitrate: VIDEO_BITRATES[resolution],
      fullCodecString: `avc1.${profile}${LEVELS[resolution]}`,
    };
    // WebKit throws on some questions where it should answer no.
    if (await canEncodeVideo("avc", { ...size, ...options }).catch(() => false))
      return { codec: "avc", keyFrameInterval: KEY_FRAME_SEC, ...options };
  }
  return null;
}
