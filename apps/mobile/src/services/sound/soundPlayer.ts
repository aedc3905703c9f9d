export type SoundName =
  'roll' | 'done' | 'countdownTick' | 'countdownStart' | 'switchSide' | 'countdownEnd' | 'finish';

export type SoundPlayer = {
  /** Plays a sound from its start, mixed with other apps' audio. It never throws. */
  playSound: (name: SoundName) => void;
};
