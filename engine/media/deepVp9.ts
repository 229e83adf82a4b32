import type { InputVideoTrack } from "mediabunny";

/**
 * WebKit refuses 10-bit VP9 (profile 2) by name, even where its decoder reads
 * it. Every frame states its own profile, so the track can ask under the name
 * of profile 0. Tells whether that was accepted.
 */
export async function admitDeepVp9(track: InputVideoTrack): Promise<boolean> {
  const own = await track.getDecoderConfig();
  if (!own?.codec.startsWith("vp09.02")) return false;
  const config = { ...own, codec: own.codec.replace("vp09.02", "vp09.00") };
  const answer = await VideoDecoder.isConfigSupported(config).catch(() => null);
  if (!answer?.supported) return false;
  track.getDecoderConfig = async () => config;
  track.canDecode = async () => true;
  return true;
}
