import type { CrashReporter } from '@/services/crashReporter/crashReporter';
import type { HapticPattern, Haptics } from '@/services/haptics/haptics';
import type { SoundName, SoundPlayer } from '@/services/sound/soundPlayer';
import type { Speech } from '@/services/speech/speech';

export type FakeCrashReporter = CrashReporter & { errors: unknown[] };
export type FakeHaptics = Haptics & { playedPatterns: HapticPattern[] };
export type FakeSoundPlayer = SoundPlayer & { playedSounds: SoundName[] };
export type FakeSpeech = Speech & { spokenTexts: string[]; stopCount: number };

export function createFakeCrashReporter(): FakeCrashReporter {
  const crashReporter: FakeCrashReporter = {
    errors: [],
    recordError: error => {
      crashReporter.errors.push(error);
    },
  };
  return crashReporter;
}

export function createFakeHaptics(): FakeHaptics {
  const haptics: FakeHaptics = {
    playedPatterns: [],
    playPattern: pattern => {
      haptics.playedPatterns.push(pattern);
    },
  };
  return haptics;
}

export function createFakeSoundPlayer(): FakeSoundPlayer {
  const sound: FakeSoundPlayer = {
    playedSounds: [],
    playSound: name => {
      sound.playedSounds.push(name);
    },
  };
  return sound;
}

export function createFakeSpeech(): FakeSpeech {
  const speech: FakeSpeech = {
    spokenTexts: [],
    stopCount: 0,
    speakText: text => {
      speech.spokenTexts.push(text);
    },
    stopSpeaking: () => {
      speech.stopCount += 1;
    },
  };
  return speech;
}
