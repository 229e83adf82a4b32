import { lookSource, type LookKind } from "../looks/lookSource";
import pictures from "../looks/pictures.glsl";
import pieces from "../looks/pieces.glsl";
import preamble from "../looks/preamble.glsl";
import type { Pass } from "./gl/gpu";
import blur from "./shaders/blur.glsl";
import convert from "./shaders/convert.glsl";
import corner from "./shaders/corner.glsl";
import coverVertex from "./shaders/cover.vertex.glsl";
import filter from "./shaders/filter.glsl";
import output from "./shaders/output.glsl";
import outro from "./shaders/outro.glsl";
import overlay from "./shaders/overlay.glsl";
import overlayVertex from "./shaders/overlay.vertex.glsl";
import plate from "./shaders/plate.glsl";
import signature from "./shaders/signature.glsl";
import sprite from "./shaders/sprite.glsl";
import spriteVertex from "./shaders/sprite.vertex.glsl";
import steady from "./shaders/steady.glsl";
import toneMap from "./shaders/toneMap.glsl";
import type { Encoding } from "./source/encoding";

/** A pack places this many pieces, and leaves out those that it does not need. */
const OVERLAY_PIECES = 128;

const BLENDED = "#define BLENDED";

const vertex = (...parts: string[]): string =>
  ["#define VERTEX", preamble, steady, corner, ...parts].join("\n");

const fragment = (entry: string, ...parts: string[]): string =>
  [preamble, steady, plate, ...parts, `#define SHADE ${entry}`, output].join(
    "\n",
  );

/** Fills its sheets with what the function named `entry` returns. */
const covering = (entry: string, ...parts: string[]): Pass => ({
  vertex: vertex(coverVertex),
  fragment: fragment(entry, ...parts),
});

export const BLUR_PASS = covering("blur", blur);

export const SPRITE_PASS: Pass = {
  vertex: vertex(spriteVertex),
  fragment: fragment("sprite", BLENDED, sprite),
  pieces: 1,
};

export const convertPass = ({ storage, light }: Encoding): Pass =>
  covering(
    "convert",
    `#define STORAGE_${storage}`,
    `#define LIGHT_${light}`,
    toneMap,
    convert,
  );

export const filterPass = (id: string): Pass =>
  covering("filtered", lookSource("filters", id), filter);

const scattering = (pack: string): Pass => ({
  vertex: vertex(pieces, pack, overlayVertex),
  fragment: fragment("overlay", BLENDED, pieces, pack, overlay),
  pieces: OVERLAY_PIECES,
});

export const overlayPass = (id: string): Pass =>
  scattering(lookSource("overlays", id));

export const OUTRO_PASSES = [covering("outro", outro), scattering(signature)];

/** A transition or an effect. */
export interface Look {
  kind: Extract<LookKind, "transitions" | "effects">;
  id: string;
}

export interface LookPasses {
  /** Runs first, at a small size. */
  soften: Pass | null;
  /** Whether the look reads a wide blur of what `soften` drew. */
  needsHaze: boolean;
  main: Pass;
}

/** Without a look, the passes show one shot as it is. */
export function lookPasses(look: Look | null, isWhole: boolean): LookPasses {
  const source = look ? lookSource(look.kind, look.id) : "";
  const parts = [isWhole ? "#define WHOLE_FRAME" : "", pictures, source];
  return {
    soften: source.includes("vec3 soften(")
      ? covering("soften", ...parts)
      : null,
    needsHaze: source.includes("hazy("),
    main: covering(look ? "look" : "picture", ...parts),
  };
}
