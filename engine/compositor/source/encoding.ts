import type { Uniforms } from "../gl/gpu";

/** How a source's colours are held. Each value is a branch of the shaders. */
export interface Encoding {
  /** One RGBA texture, or planes of 8-bit or 16-bit samples. */
  storage: "RGBA" | "BYTES" | "WORDS";
  /** "READY" is what a plate holds: 8-bit BT.709 in video range. */
  light: "READY" | "STANDARD" | "WIDE" | "HLG" | "PQ";
}

export interface Signal extends Encoding {
  uniforms: Uniforms;
}

/** The shares of red and blue in luma. */
const LUMA_SHARES: Record<string, [number, number]> = {
  bt709: [0.2126, 0.0722],
  bt470bg: [0.299, 0.114],
  smpte170m: [0.299, 0.114],
  "bt2020-ncl": [0.2627, 0.0593],
};

/** To BT.709's primaries, column by column. */
// prettier-ignore
const GAMUTS: Record<string, number[]> = {
  bt2020: [1.6605, -0.1246, -0.0182, -0.5876, 1.1329, -0.1006, -0.0728, -0.0083, 1.1187],
  smpte432: [1.2249, -0.0421, -0.0196, -0.2249, 1.0421, -0.0786, 0, 0, 1.0983],
};
const SAME = [1, 0, 0, 0, 1, 0, 0, 0, 1];
const HDR_LIGHTS: Record<string, Encoding["light"]> = { hlg: "HLG", pq: "PQ" };

type Tags = Pick<
  VideoColorSpaceInit,
  "matrix" | "primaries" | "transfer" | "fullRange"
>;

/** From samples as a texture gives them, in 255ths, to R'G'B'. */
function planesToRgb({ matrix, fullRange }: Tags, bits: number): number[] {
  const [red, blue] = LUMA_SHARES[matrix ?? ""] ?? LUMA_SHARES.bt709!;
  const green = 1 - red - blue;
  const step = 2 ** (bits - 8);
  const [black, lumaRange, chromaRange] = fullRange
    ? [0, 2 ** bits - 1, 2 ** bits - 1]
    : [16 * step, 219 * step, 224 * step];
  const fromBlue = [0, (-2 * blue * (1 - blue)) / green, 2 * (1 - blue)];
  const fromRed = [2 * (1 - red), (-2 * red * (1 - red)) / green, 0];
  const grey = (128 * step) / chromaRange;
  return [
    ...[1, 1, 1].map((share) => (share * 255) / lumaRange),
    ...[...fromBlue, ...fromRed].map((share) => (share * 255) / chromaRange),
    ...fromBlue.map(
      (share, row) => -black / lumaRange - grey * (share + fromRed[row]!),
    ),
  ];
}

/** A texture that the browser has already turned into R'G'B'. */
export function rgbaSignal({ primaries, transfer }: Tags): Signal {
  const gamut = GAMUTS[primaries ?? ""];
  return {
    storage: "RGBA",
    light: HDR_LIGHTS[transfer ?? ""] ?? (gamut ? "WIDE" : "STANDARD"),
    uniforms: { signalToRgb: [...SAME, 0, 0, 0], gamut: gamut ?? SAME },
  };
}

export function planesSignal(tags: Tags, bits: number): Signal {
  const { light, uniforms } = rgbaSignal(tags);
  const isBt709 = (tags.matrix ?? "bt709") === "bt709" && !tags.fullRange;
  const isReady = light === "STANDARD" && bits === 8 && isBt709;
  return {
    storage: bits === 8 ? "BYTES" : "WORDS",
    light: isReady ? "READY" : light,
    uniforms: { ...uniforms, signalToRgb: planesToRgb(tags, bits) },
  };
}
