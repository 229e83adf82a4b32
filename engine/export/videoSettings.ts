import type { VideoEncodingConfig } from "mediabunny";
import { VIDEO_BITRATES } from "@/mix/encoding";
import type { Resolution } from "@/mix/schema/settings";

export const videoSettings = (resolution: Resolution) =>
  ({
    codec: "avc",
    bitrate: VIDEO_BITRATES[resolution],
    keyFrameInterval: 2,
  }) satisfies VideoEncodingConfig;
