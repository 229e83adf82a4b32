import { SAMPLES } from "./catalog";
import { HEIGHT } from "./paint";

declare global {
  interface Window {
    /** A sample at that moment, as a JPEG in base64. */
    paintSample(id: string, seconds: number): string;
  }
}

const canvas = document.createElement("canvas");
const pen = canvas.getContext("2d", { willReadFrequently: true })!;

window.paintSample = (id, seconds) => {
  const { scene, size } = SAMPLES.find((sample) => sample.id === id)!;
  Object.assign(canvas, size);
  const scale = size.height / HEIGHT;
  pen.setTransform(scale, 0, 0, scale, size.width / 2, 0);
  scene(pen, seconds);
  return canvas.toDataURL("image/jpeg", 1).split(",")[1]!;
};
