/** The bundler takes in every file that the pattern below can name. */
declare const require: (path: string) => string;

export type LookKind = "transitions" | "filters" | "effects" | "overlays";

export const lookSource = (kind: LookKind, id: string): string =>
  require(`./${kind}/${id}.glsl`);
