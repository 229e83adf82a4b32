import { Fault } from "@/mix/fault";

const HEIF_START = /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s;
/** The name of the colour profile that iPhones embed, in UTF-16. */
const DISPLAY_P3 = [..."Display P3"].join("\0");
const HEADER_BYTES = 2 ** 14;
const JPEG_QUALITY = 0.95;

/** An upright sRGB JPEG of a HEIC photo; null for any other file. */
export async function heicAsJpeg(file: Blob): Promise<Blob | null> {
  const header = new TextDecoder("latin1").decode(
    await file.slice(0, HEADER_BYTES).arrayBuffer(),
  );
  if (!HEIF_START.test(header)) return null;
  // The decoder weighs more than the rest of the app, so it is a separate file.
  const { heicTo } = await import("heic-to");
  const bitmap = await heicTo({ blob: file, type: "bitmap" }).catch(() => {
    throw new Fault("damaged", "This HEIC photo is damaged.");
  });
  const { width, height } = bitmap;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d", { willReadFrequently: true })!;
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  if (header.includes(DISPLAY_P3)) {
    // The decoder ignores the profile, which would leave the colours dull.
    const { data } = context.getImageData(0, 0, width, height);
    const wide = new ImageData(data, width, height, {
      colorSpace: "display-p3",
    });
    context.putImageData(wide, 0, 0);
  }
  return canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
}
