import { speak, type SpeechOptions, stop } from 'expo-speech';

import type { CrashReporter } from '@/services/crashReporter/crashReporter';

import type { Speech } from './speech';

const SPEECH_OPTIONS: SpeechOptions = {
  // Android rejects a language with a region and then uses the device language.
  language: 'en',
  // iOS then lowers the volume of other audio during an utterance and restores it afterwards.
  useApplicationAudioSession: false,
};

export function createDeviceSpeech(crashReporter: CrashReporter): Speech {
  let latestRequestId = 0;

  /** Utterances queue natively, so the current one is stopped first. Null only stops it. */
  async function replaceUtterance(text: string | null): Promise<void> {
    latestRequestId += 1;
    const requestId = latestRequestId;
    await stop();
    if (text !== null && requestId === latestRequestId) {
      speak(text, SPEECH_OPTIONS);
    }
  }

  return {
    speakText: text => {
      replaceUtterance(text).catch(crashReporter.recordError);
    },
    stopSpeaking: () => {
      replaceUtterance(null).catch(crashReporter.recordError);
    },
  };
}
