import { Fault } from "@/mix/fault";
import { fontFamily, fontFileId, type FaceId } from "@/mix/labels/fonts";
import type { Label } from "@/mix/schema/label";
import { readWhole } from "../media/fileBytes";

const MAY_BE_EMOJI = /\p{Extended_Pictographic}|\p{Emoji_Presentation}|\u20e3/u;

const loads = new Map<FaceId, Promise<void>>();

async function register(face: FaceId): Promise<void> {
  const bytes = await readWhole(fontFileId(face));
  // Declared bold, so that asking for bold thickens only the fallback fonts.
  const font = new FontFace(fontFamily(face), bytes, {
    weight: "bold",
  });
  document.fonts.add(await font.load());
}

function load(face: FaceId): Promise<void> {
  const loading =
    loads.get(face) ??
    register(face).catch((error: unknown) => {
      const isWithheld = error instanceof Fault && error.code === "missing";
      if (face === "emoji" && isWithheld) return;
      loads.delete(face);
      throw error;
    });
  loads.set(face, loading);
  return loading;
}

const facesOf = ({ text, fontId }: Label): FaceId[] =>
  MAY_BE_EMOJI.test(text) ? [fontId, "emoji"] : [fontId];

/** Reads only the faces that the labels need, each of them once. */
export async function loadFaces(labels: Label[]): Promise<void> {
  await Promise.all([...new Set(labels.flatMap(facesOf))].map(load));
}

/** A value for a canvas's `font`. Other scripts fall to the system's fonts. */
export function canvasFont(label: Label, sizePx: number): string {
  const families = facesOf(label).map((face) => `"${fontFamily(face)}"`);
  return `bold ${sizePx}px ${families.join(", ")}, sans-serif`;
}
