import type { Tone } from './synthesizer';

type Instrument = {
  attackSeconds: number;
  /** Each vibration mode, relative to the fundamental. */
  modes: { frequencyRatio: number; amplitudeRatio: number; decayRatio: number }[];
};

/** The overtones of a marimba bar are tuned to about 4 and 10 times its fundamental. */
export const MARIMBA: Instrument = {
  attackSeconds: 0.003,
  modes: [
    { frequencyRatio: 1, amplitudeRatio: 1, decayRatio: 1 },
    { frequencyRatio: 3.98, amplitudeRatio: 0.22, decayRatio: 0.22 },
    { frequencyRatio: 9.9, amplitudeRatio: 0.04, decayRatio: 0.07 },
  ],
};

/** Dense inharmonic modes give a click without a clear pitch. */
export const WOODEN_DIE: Instrument = {
  attackSeconds: 0.0004,
  modes: [
    { frequencyRatio: 0.37, amplitudeRatio: 0.45, decayRatio: 1.5 },
    { frequencyRatio: 1, amplitudeRatio: 1, decayRatio: 1 },
    { frequencyRatio: 1.43, amplitudeRatio: 0.75, decayRatio: 0.8 },
    { frequencyRatio: 2.11, amplitudeRatio: 0.6, decayRatio: 0.55 },
    { frequencyRatio: 2.87, amplitudeRatio: 0.4, decayRatio: 0.4 },
    { frequencyRatio: 4.13, amplitudeRatio: 0.25, decayRatio: 0.25 },
  ],
};

export type Note = [
  startSeconds: number,
  frequencyHz: number,
  amplitude: number,
  decaySeconds: number,
];

export function createTones({ attackSeconds, modes }: Instrument, notes: Note[]): Tone[] {
  return notes.flatMap(([startSeconds, frequencyHz, amplitude, decaySeconds]) =>
    modes.map(mode => ({
      startSeconds,
      attackSeconds,
      frequencyHz: frequencyHz * mode.frequencyRatio,
      amplitude: amplitude * mode.amplitudeRatio,
      decaySeconds: decaySeconds * mode.decayRatio,
    })),
  );
}
