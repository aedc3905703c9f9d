import type { AppContext } from '@/application/appContext';
import type { HapticPattern } from '@/services/haptics/haptics';
import type { SoundName } from '@/services/sound/soundPlayer';

const HAPTIC_BY_SOUND: Record<SoundName, HapticPattern> = {
  roll: 'impact',
  done: 'success',
  countdownTick: 'selection',
  countdownStart: 'impact',
  switchSide: 'impact',
  countdownEnd: 'success',
  finish: 'success',
};

/** Plays the cue's haptic, and its sound when the Sound setting is on. */
export function playCue({ services, store }: AppContext, name: SoundName): void {
  services.haptics.playPattern(HAPTIC_BY_SOUND[name]);
  if (store.getState().settings.isSoundOn) {
    services.sound.playSound(name);
  }
}

/** Speaks `text` when "Say each exercise" is on. */
export function speakCue({ services, store }: AppContext, text: string): void {
  if (store.getState().settings.isSpeechOn) {
    services.speech.speakText(text);
  }
}
