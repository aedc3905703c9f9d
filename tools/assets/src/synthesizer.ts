export const SAMPLE_RATE_HZ = 22_050;

/** A tone is inaudible after this many time constants (−43 dB). */
const DECAY_TIME_CONSTANT_COUNT = 5;
const FADE_OUT_SECONDS = 0.03;

/** One exponentially decaying sine wave. A struck object is the sum of a few. */
export type Tone = {
  startSeconds: number;
  frequencyHz: number;
  amplitude: number;
  attackSeconds: number;
  /** The time constant of the decay. */
  decaySeconds: number;
};

export type Sound = {
  tones: Tone[];
  /** The level of the loudest sample, from 0 to 1. */
  peakLevel: number;
};

function sampleTone(tone: Tone, timeSeconds: number): number {
  const elapsedSeconds = timeSeconds - tone.startSeconds;
  if (elapsedSeconds < 0) {
    return 0;
  }
  const attack = Math.min(1, elapsedSeconds / tone.attackSeconds);
  const decay = Math.exp(-elapsedSeconds / tone.decaySeconds);
  const phase = 2 * Math.PI * tone.frequencyHz * elapsedSeconds;
  return tone.amplitude * attack * decay * Math.sin(phase);
}

/** Returns mono samples from −1 to 1. Tones above the Nyquist frequency are omitted. */
export function synthesizeSound({ tones, peakLevel }: Sound): number[] {
  const audibleTones = tones.filter(tone => tone.frequencyHz < SAMPLE_RATE_HZ / 2);
  const durationSeconds = Math.max(
    ...tones.map(tone => tone.startSeconds + tone.decaySeconds * DECAY_TIME_CONSTANT_COUNT),
  );
  const sampleCount = Math.ceil(durationSeconds * SAMPLE_RATE_HZ);

  const samples = Array.from({ length: sampleCount }, (_value, index) => {
    const timeSeconds = index / SAMPLE_RATE_HZ;
    const fadeOut = Math.min(1, (durationSeconds - timeSeconds) / FADE_OUT_SECONDS);
    return fadeOut * audibleTones.reduce((sum, tone) => sum + sampleTone(tone, timeSeconds), 0);
  });

  const maxLevel = samples.reduce((level, sample) => Math.max(level, Math.abs(sample)), 0);
  return samples.map(sample => (sample * peakLevel) / maxLevel);
}
