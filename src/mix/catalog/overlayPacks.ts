export interface OverlayPack {
  id: string;
  theme: string;
  /** The shapes that it is made of. */
  assets: string[];
}

/** Each is drawn by `engine/looks/overlays/<id>.glsl`. */
export const OVERLAY_PACKS: OverlayPack[] = [
  { id: "wedding", theme: "Wedding", assets: ["petal", "heart", "glint"] },
  { id: "party", theme: "Party", assets: ["confetti", "streamer", "glint"] },
  { id: "sports", theme: "Sports", assets: ["streak", "chevron", "bracket"] },
  { id: "birthday", theme: "Birthday", assets: ["balloon", "star", "flag"] },
  { id: "travel", theme: "Travel", assets: ["plane", "trail", "pin", "cloud"] },
  { id: "winter", theme: "Winter", assets: ["snow", "crystal"] },
];
