export interface Transition {
  id: string;
  name: string;
  proOnly: boolean;
}

export const TRANSITIONS: Transition[] = [
  { id: "cut", name: "Cut", proOnly: false },
  { id: "fade", name: "Fade", proOnly: false },
];

export const DEFAULT_TRANSITION_IDS = ["cut", "fade"];
