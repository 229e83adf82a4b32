import { canDecodeVideo, canEncodeVideo, type VideoCodec } from "mediabunny";
import { outputSize } from "@/mix/geometry";
import {
  RESOLUTIONS,
  type Format,
  type Resolution,
} from "@/mix/schema/settings";
import { videoSettings } from "../export/videoSettings";
import { codecName } from "../media/container";

const VIDEO_CODECS: VideoCodec[] = ["avc", "hevc", "vp8", "vp9", "av1"];

/** WebKit throws on some questions where it should answer no. */
const no = (): boolean => false;

export function canEncode(
  format: Format,
  resolution: Resolution,
): Promise<boolean> {
  const { codec, bitrate } = videoSettings(resolution);
  const size = outputSize(format, resolution);
  return canEncodeVideo(codec, { ...size, bitrate }).catch(no);
}

export async function encodableResolutions(): Promise<Resolution[]> {
  const answers = await Promise.all(
    RESOLUTIONS.map((resolution) => canEncode("9:16", resolution)),
  );
  return RESOLUTIONS.filter((_, i) => answers[i]);
}

export async function decodableCodecs(): Promise<string[]> {
  const answers = await Promise.all(
    VIDEO_CODECS.map((codec) => canDecodeVideo(codec).catch(no)),
  );
  return VIDEO_CODECS.filter((_, i) => answers[i]).map(codecName);
}
