import { canDecodeVideo, type VideoCodec } from "mediabunny";
import { RESOLUTIONS } from "@/mix/schema/settings";
import { videoSettings } from "../export/videoSettings";
import { codecName } from "../media/container";
import type { DeviceReport } from "../protocol";
import { showsHdr } from "./hdrTest";

const CODECS: VideoCodec[] = ["avc", "hevc", "vp8", "vp9", "av1"];

export async function checkDevice(): Promise<DeviceReport> {
  const codecs = await passing(CODECS, (codec) => canDecodeVideo(codec));
  return {
    decodes: codecs.map(codecName),
    resolutions: await passing(RESOLUTIONS, (each) =>
      videoSettings("9:16", each),
    ),
    showsHdr: await showsHdr(),
  };
}

/** A question that throws, as some do in WebKit, counts as a no. */
async function passing<Item>(
  items: readonly Item[],
  test: (item: Item) => Promise<unknown>,
): Promise<Item[]> {
  const answers = await Promise.all(
    items.map((item) => test(item).catch(() => false)),
  );
  return items.filter((_, i) => answers[i]);
}
