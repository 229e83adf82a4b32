import type { Drum } from "./drums";
import type { Patch } from "./tones";

const PLUCK: Patch = {
  oscillators: [0],
  square: 0.7,
  attack: 0.001,
  decay: 0.25,
  release: 0.08,
  cutoff: 600,
  sweep: 3200,
  sweepDecay: 0.07,
};
const WIDE_SAW: Patch = { ...PLUCK, oscillators: [-0.13, 0, 0.12], square: 0 };

/** The instruments of the built-in song. */
export const SOUNDS = {
  kick: {
    tone: { hz: 49, decay: 0.085, bend: 4, bendDecay: 0.016 },
    noise: { hz: 3200, decay: 0.004, level: 0.6, damping: 1.4 },
    drive: 1.8,
  },
  thump: {
    tone: { hz: 110, decay: 0.03, bend: 2, bendDecay: 0.01 },
    noise: { hz: 1500, decay: 0.003, level: 0.5, damping: 1.4 },
  },
  clap: {
    noise: { hz: 1600, decay: 0.055, level: 1, damping: 1, attack: 0.001 },
  },
  snare: {
    tone: { hz: 185, decay: 0.03, bend: 0.4, bendDecay: 0.01 },
    noise: { hz: 3000, decay: 0.05, level: 2.5, damping: 1.6 },
  },
  hat: { noise: { hz: 10000, decay: 0.018, level: 1, damping: 0.6 } },
  openHat: {
    noise: { hz: 9000, decay: 0.06, level: 1, damping: 0.6, attack: 0.002 },
  },
  crash: { noise: { hz: 7500, decay: 0.6, level: 1, damping: 0.9 } },
  sub: {
    ...PLUCK,
    square: 0.5,
    attack: 0.005,
    decay: 20,
    release: 0.01,
    cutoff: 110,
    sweep: 0,
  },
  bass: {
    ...PLUCK,
    square: 0.3,
    attack: 0.003,
    decay: 0.6,
    release: 0.02,
    cutoff: 280,
    sweep: 1100,
  },
  pad: {
    ...WIDE_SAW,
    attack: 0.12,
    decay: 8,
    release: 0.25,
    cutoff: 1300,
    sweep: 0,
  },
  stab: {
    ...WIDE_SAW,
    attack: 0.003,
    decay: 0.7,
    release: 0.05,
    cutoff: 2200,
    sweep: 5000,
    sweepDecay: 0.12,
  },
  pluck: PLUCK,
  bell: {
    ...PLUCK,
    square: 1,
    decay: 0.45,
    release: 0.25,
    cutoff: 1000,
    sweep: 2500,
  },
  lead: {
    ...PLUCK,
    oscillators: [-0.06, 0.06, -12],
    square: 0.4,
    attack: 0.003,
    decay: 0.5,
    cutoff: 2000,
    sweep: 4500,
    sweepDecay: 0.1,
  },
} satisfies Record<string, Drum | Patch>;
