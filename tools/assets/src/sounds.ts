import { createTones, MARIMBA, WOODEN_DIE } from './instruments';
import type { Sound } from './synthesizer';

// Frequencies in hertz from the C major pentatonic scale, so that overlapping cues stay consonant.
const C5 = 523.25;
const E5 = 659.26;
const G5 = 783.99;
const A5 = 880;
const C6 = 1046.5;
const E6 = 1318.51;

/** Each key is a `SoundName` of the app and the name of its file. */
export const SOUNDS: Record<string, Sound> = {
  roll: {
    peakLevel: 0.7,
    tones: createTones(WOODEN_DIE, [
      [0, 1180, 0.4, 0.006],
      [0.034, 1420, 0.28, 0.005],
      [0.083, 1050, 0.5, 0.007],
      [0.112, 1360, 0.3, 0.005],
      [0.171, 1130, 0.46, 0.006],
      [0.209, 1480, 0.26, 0.005],
      [0.276, 980, 0.52, 0.007],
      [0.322, 1290, 0.32, 0.006],
      [0.408, 1020, 0.44, 0.007],
      [0.471, 1240, 0.3, 0.006],
      [0.548, 940, 0.36, 0.007],
      // Both dice land, then settle.
      [0.65, 690, 1, 0.015],
      [0.682, 860, 0.6, 0.011],
      [0.748, 1010, 0.16, 0.012],
    ]),
  },
  done: {
    peakLevel: 0.5,
    tones: createTones(MARIMBA, [
      [0, G5, 0.8, 0.06],
      [0.08, C6, 1, 0.08],
    ]),
  },
  countdownTick: {
    peakLevel: 0.4,
    tones: createTones(MARIMBA, [[0, G5, 1, 0.035]]),
  },
  countdownStart: {
    peakLevel: 0.55,
    tones: createTones(MARIMBA, [
      [0, C5, 0.5, 0.1],
      [0, C6, 1, 0.1],
    ]),
  },
  switchSide: {
    peakLevel: 0.55,
    tones: createTones(MARIMBA, [
      [0, A5, 1, 0.06],
      [0.12, E5, 0.9, 0.06],
      [0.24, A5, 1, 0.08],
    ]),
  },
  countdownEnd: {
    peakLevel: 0.65,
    tones: createTones(MARIMBA, [
      [0, E6, 0.9, 0.08],
      [0.14, C6, 1, 0.14],
      [0.14, E5, 0.5, 0.14],
    ]),
  },
  finish: {
    peakLevel: 0.65,
    tones: createTones(MARIMBA, [
      [0, C5, 0.8, 0.1],
      [0.1, E5, 0.8, 0.1],
      [0.2, G5, 0.85, 0.1],
      [0.3, A5, 0.85, 0.08],
      [0.45, C6, 1, 0.17],
      [0.46, E6, 0.4, 0.15],
      [0.45, C5, 0.45, 0.17],
    ]),
  },
};
