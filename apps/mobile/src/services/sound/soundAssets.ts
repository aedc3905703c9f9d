import countdownEnd from '../../../assets/sounds/countdownEnd.wav';
import countdownStart from '../../../assets/sounds/countdownStart.wav';
import countdownTick from '../../../assets/sounds/countdownTick.wav';
import done from '../../../assets/sounds/done.wav';
import finish from '../../../assets/sounds/finish.wav';
import roll from '../../../assets/sounds/roll.wav';
import switchSide from '../../../assets/sounds/switchSide.wav';
import type { SoundName } from './soundPlayer';

export const SOUND_ASSETS: Record<SoundName, number> = {
  roll,
  done,
  countdownTick,
  countdownStart,
  switchSide,
  countdownEnd,
  finish,
};
