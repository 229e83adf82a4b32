import type { Size } from "@/mix/geometry";
import type { Scene } from "./paint";
import { aurora } from "./scenes/aurora";
import { balloons } from "./scenes/balloons";
import { fireworks } from "./scenes/fireworks";
import { jellyfish } from "./scenes/jellyfish";
import { neonDrive } from "./scenes/neonDrive";
import { dunes, lighthouse, mountainLake, ringedPlanet } from "./scenes/stills";
import { sunsetSail } from "./scenes/sunsetSail";

export interface Sample {
  /** The file's name. An MP4 is a clip and a JPEG a photo. */
  id: string;
  scene: Scene;
  size: Size;
}

const PORTRAIT = { width: 720, height: 1280 };
/** Larger, since a portrait mix shows a third of its width. */
const LANDSCAPE = { width: 1920, height: 1080 };
const TALL_PHOTO = { width: 1440, height: 1920 };
const WIDE_PHOTO = { width: 2400, height: 1600 };

export const SAMPLES: Sample[] = [
  { id: "sunset-sail.mp4", scene: sunsetSail, size: LANDSCAPE },
  { id: "aurora.mp4", scene: aurora, size: PORTRAIT },
  { id: "neon-drive.mp4", scene: neonDrive, size: PORTRAIT },
  { id: "balloons.mp4", scene: balloons, size: LANDSCAPE },
  { id: "fireworks.mp4", scene: fireworks, size: PORTRAIT },
  { id: "jellyfish.mp4", scene: jellyfish, size: PORTRAIT },
  { id: "dunes.jpg", scene: dunes, size: TALL_PHOTO },
  { id: "mountain-lake.jpg", scene: mountainLake, size: WIDE_PHOTO },
  { id: "ringed-planet.jpg", scene: ringedPlanet, size: TALL_PHOTO },
  { id: "lighthouse.jpg", scene: lighthouse, size: WIDE_PHOTO },
];
