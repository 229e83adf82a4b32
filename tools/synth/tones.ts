import type { Dice } from "./dice";
import { Filter, saturate } from "./filter";
import type { Take, Voice } from "./score";

/** A subtractive synthesiser's settings. Times are in seconds. */
export type Patch = {
  /** Each oscillator's distance from the note, in semitones. */
  oscillators: number[];
  /** 0 is a sawtooth and 1 a square wave. */
  square: number;
  attack: number;
  decay: number;
  release: number;
  /** The filter starts `sweep` hertz above `cutoff`, and closes with `sweepDecay`. */
  cutoff: number;
  sweep: number;
  sweepDecay: number;
  damping?: number;
  /** Distortion, as of a guitar amplifier. */
  drive?: number;
  /** The noise of a pick or a hammer. */
  scrape?: number;
  /** Semitones. */
  vibrato?: number;
};

/** Samples between updates of what changes slowly. */
const CONTROL = 32;
const RELEASES_HEARD = 5;

/** A rising ramp from -1 to 1, with its jump rounded so that it does not alias. */
function sawtooth(phase: number, step: number): number {
  if (phase < step) return 2 * phase - 1 + (1 - phase / step) ** 2;
  if (phase > 1 - step) return 2 * phase - 1 - (1 + (phase - 1) / step) ** 2;
  return 2 * phase - 1;
}

/** Adds one oscillator to `sound`. `bendAt` gives semitones from seconds. */
export function oscillate(
  sound: Float32Array,
  { hz, rate, dice }: Take,
  square: number,
  bendAt: (time: number) => number,
): void {
  for (let i = 0, phase = dice.between(0, 1), step = 0; i < sound.length; i++) {
    if (i % CONTROL === 0)
      step = Math.min(0.45, (hz / rate) * 2 ** (bendAt(i / rate) / 12));
    phase += step;
    if (phase >= 1) phase -= 1;
    sound[i]! +=
      sawtooth(phase, step) -
      square * sawtooth(phase < 0.5 ? phase + 0.5 : phase - 0.5, step);
  }
}

export function toneVoice(patch: Patch): Voice {
  const { vibrato = 0, scrape = 0, drive = 0 } = patch;
  return (take) => {
    const { rate, dice, seconds } = take;
    const sound = new Float32Array(
      Math.ceil((seconds + RELEASES_HEARD * patch.release) * rate),
    );
    for (const offset of patch.oscillators)
      oscillate(
        sound,
        take,
        patch.square,
        (time) => offset + vibrato * Math.sin(34 * time),
      );
    const filter = new Filter(0.1, patch.damping);
    const fall = (time: number): number => Math.exp(-1 / (time * rate));
    const [open, decay, release, unscrape] = [
      fall(patch.attack),
      fall(patch.decay),
      fall(patch.release),
      fall(0.008),
    ];
    for (
      let i = 0, shut = 1, level = 1, noise = scrape;
      i < sound.length;
      i++
    ) {
      if (i % CONTROL === 0)
        filter.tune(
          (patch.cutoff +
            patch.sweep * Math.exp(-i / rate / patch.sweepDecay)) /
            rate,
        );
      shut = shut > 1e-4 ? shut * open : 0;
      noise = noise > 1e-3 ? noise * unscrape : 0;
      level *= i < seconds * rate ? decay : release;
      const raw = drive ? saturate(drive * sound[i]!) : sound[i]!;
      sound[i] =
        (1 - shut) *
        level *
        filter.pass(noise ? raw + noise * dice.noise() : raw).low;
    }
    return sound;
  };
}

export type PatchName = "bass" | "pluck" | "organ" | "pad" | "fuzz" | "lead";

export function randomPatch(
  name: PatchName,
  { scale, between, chance, pick }: Dice,
): Patch {
  const plucked: Patch = {
    oscillators: pick([[0], [0], [0, 12.03], [-0.06, 0.06]]),
    square: pick([0, 0.5, 1]),
    attack: scale(0.0005, 0.006),
    decay: scale(0.15, 1.5),
    release: scale(0.01, 0.12),
    cutoff: scale(400, 2500),
    sweep: scale(400, 7000),
    sweepDecay: scale(0.03, 0.4),
    damping: scale(0.5, 2),
    scrape: chance(0.5) ? scale(0.2, 3) : 0,
  };
  const held = {
    ...plucked,
    decay: scale(1, 10),
    cutoff: scale(900, 7000),
    sweep: scale(10, 2000),
    scrape: 0,
  };
  const patches: Record<PatchName, Patch> = {
    bass: {
      ...plucked,
      attack: scale(0.001, 0.02),
      decay: scale(0.2, 3),
      release: scale(0.008, 0.04),
      cutoff: scale(70, chance(0.25) ? 2000 : 350),
      sweep: scale(30, 2000),
    },
    pluck: plucked,
    organ: { ...held, attack: scale(0.002, 0.02) },
    pad: {
      ...held,
      oscillators: [-0.1, 0.1],
      attack: scale(0.02, 0.5),
      release: scale(0.05, 0.25),
      vibrato: between(0, 0.1),
    },
    fuzz: {
      ...held,
      oscillators: [0, 7.02, 12.06],
      drive: scale(2, 20),
      cutoff: scale(1500, 4500),
      release: scale(0.01, 0.05),
      scrape: between(0, 1.5),
    },
    lead: { ...held, attack: scale(0.003, 0.06), vibrato: between(0, 0.4) },
  };
  return patches[name];
}
