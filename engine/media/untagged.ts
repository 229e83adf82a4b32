import type { InputVideoTrack } from "mediabunny";

/**
 * A decoder takes a clip without colour tags for BT.709. Players take one that
 * is smaller than HD, and any VP8, for BT.601, which is how those are made.
 */
export async function tagAsPlayersDo(track: InputVideoTrack): Promise<void> {
  const own = await track.getDecoderConfig();
  if (!own || own.colorSpace?.matrix) return;
  const sides = [own.codedWidth ?? 0, own.codedHeight ?? 0];
  const isHd = Math.max(...sides) >= 1280 || Math.min(...sides) > 576;
  if (isHd && own.codec !== "vp8") return;
  const colorSpace = { ...own.colorSpace, matrix: "smpte170m" } as const;
  track.getDecoderConfig = async () => ({ ...own, colorSpace });
}
