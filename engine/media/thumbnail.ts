import { fitInside, type Size } from "@/mix/geometry";
import type { FileId } from "../protocol";
import { frameAt } from "./clipFrames";
import { decodePhoto, photoFormat, photoSize } from "./photo";

export async function thumbnail(
  file: FileId,
  atSec: number,
  side: number,
): Promise<string> {
  const canvas = document.createElement("canvas");
  const context = canvas.getContext("2d", { willReadFrequently: true })!;
  const fit = ({ width, height }: Size): void => {
    const size = fitInside(width / height, { width: side, height: side });
    canvas.width = Math.max(1, Math.round(size.width));
    canvas.height = Math.max(1, Math.round(size.height));
    context.imageSmoothingQuality = "high";
  };
  if (await photoFormat(file)) {
    fit(await photoSize(file));
    const photo = await decodePhoto(file, canvas.width);
    context.drawImage(photo, 0, 0, canvas.width, canvas.height);
    photo.close();
  } else {
    const sample = await frameAt(file, atSec);
    fit({ width: sample.displayWidth, height: sample.displayHeight });
    sample.drawWithFit(context, { fit: "fill" });
    sample.close();
  }
  return canvas.toDataURL("image/jpeg", 0.85);
}
