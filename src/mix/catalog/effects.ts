export interface Effect {
  id: string;
  name: string;
  hasStrength: boolean;
}

export const NO_EFFECT = "none";

/** Each is drawn by `engine/looks/effects/<id>.glsl`. */
export const EFFECTS: Effect[] = [
  { id: "flash", name: "Flash", hasStrength: false },
  { id: "shake", name: "Shake", hasStrength: false },
  { id: "zoom-pulse", name: "Zoom pulse", hasStrength: false },
  { id: "sway", name: "Sway", hasStrength: false },
  { id: "colour-split", name: "Colour split", hasStrength: false },
  { id: "echo", name: "Echo", hasStrength: false },
  { id: "pixelate", name: "Pixelate", hasStrength: true },
  { id: "motion-blur", name: "Motion blur", hasStrength: false },
  { id: "dream", name: "Dream", hasStrength: false },
  { id: "film", name: "Film", hasStrength: false },
  { id: "tape", name: "Tape", hasStrength: false },
  { id: "mirror", name: "Mirror", hasStrength: false },
];

/** What a picker offers. */
export const EFFECT_CHOICES = [{ id: NO_EFFECT, name: "None" }, ...EFFECTS];
