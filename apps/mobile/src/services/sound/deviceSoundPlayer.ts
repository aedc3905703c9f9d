import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { CrashReporter } from '@/services/crashReporter/crashReporter';

import { SOUND_ASSETS } from './soundAssets';
import type { SoundName, SoundPlayer } from './soundPlayer';

export function createDeviceSoundPlayer(crashReporter: CrashReporter): SoundPlayer {
  const players = new Map<string, AudioPlayer>();

  async function loadPlayers(): Promise<void> {
    await setAudioModeAsync({
      // Without this mode, Android requests audio focus and pauses the user's music.
      interruptionMode: 'mixWithOthers',
      // expo-video overrides false on iOS as soon as a clip plays, so the Sound setting decides.
      playsInSilentMode: true,
      shouldPlayInBackground: false,
      shouldRouteThroughEarpiece: false,
      allowsRecording: false,
    });
    for (const [name, asset] of Object.entries(SOUND_ASSETS)) {
      // Otherwise iOS deactivates the audio session after each sound, which pauses the demo clip.
      players.set(name, createAudioPlayer(asset, { keepAudioSessionActive: true }));
    }
  }

  const loadPromise = loadPlayers().catch(crashReporter.recordError);

  async function playFromStart(name: SoundName): Promise<void> {
    await loadPromise;
    const player = players.get(name);
    await player?.seekTo(0);
    player?.play();
  }

  return {
    playSound: name => {
      playFromStart(name).catch(crashReporter.recordError);
    },
  };
}
