import { readFileSync, writeFileSync } from "node:fs";
import { fixture } from "../../../tools/fixtures/ffmpeg";

/** A file of exactly these bytes. */
export const fileOf = (name: string, bytes: Uint8Array | string) =>
  fixture(name, Buffer.from(bytes).toString("base64"), (path) =>
    writeFileSync(path, bytes),
  );

/** A copy under another name, with its bytes changed. */
export function altered(
  file: string,
  name: string,
  change: (bytes: Buffer) => Buffer | void = () => {},
) {
  const bytes = readFileSync(file);
  return fileOf(name, change(bytes) ?? bytes);
}

export const firstHalf = (bytes: Buffer) => bytes.subarray(0, bytes.length / 2);

/** Puts an EXIF segment that holds only an orientation into a JPEG. */
export const withOrientation = (orientation: number) => (jpeg: Buffer) => {
  const exif = `ffe10022 457869660000 4d4d002a00000008 0001 0112000300000001000${orientation}0000 00000000`;
  const segment = Buffer.from(exif.replaceAll(" ", ""), "hex");
  return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
};

/** Sets the matrix of an MP4's first track, as a phone held sideways does. */
export const withRotation = (clockwise: number) => (mp4: Buffer) => {
  const angle = (clockwise * Math.PI) / 180;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const matrix = mp4.lastIndexOf("tkhd") + 44;
  [cos, sin, 0, -sin, cos].forEach((value, i) =>
    mp4.writeInt32BE(Math.round(value) * 0x10000, matrix + 4 * i),
  );
};
