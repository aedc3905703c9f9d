import { setImmediate as flushPromises } from 'node:timers/promises';

import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createFakeCrashReporter } from '@test/fakes/recordingFakes';

import { createDeviceSoundPlayer } from './deviceSoundPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('./soundAssets', () => ({ SOUND_ASSETS: { roll: 'roll.wav', done: 'done.wav' } }));

let playerCalls: unknown[][];

beforeEach(() => {
  jest.resetAllMocks();
  playerCalls = [];
  jest.mocked(createAudioPlayer).mockImplementation(
    asset =>
      ({
        seekTo: async (seconds: number) => playerCalls.push([asset, 'seekTo', seconds]),
        play: () => playerCalls.push([asset, 'play']),
      }) as unknown as AudioPlayer,
  );
});

it('sets an audio mode that mixes with other apps', () => {
  createDeviceSoundPlayer(createFakeCrashReporter());

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
    allowsRecording: false,
  });
});

it('creates players that keep the audio session active', async () => {
  createDeviceSoundPlayer(createFakeCrashReporter());
  await flushPromises();

  expect(jest.mocked(createAudioPlayer).mock.calls).toEqual([
    ['roll.wav', { keepAudioSessionActive: true }],
    ['done.wav', { keepAudioSessionActive: true }],
  ]);
});

it('rewinds the requested sound before it plays', async () => {
  createDeviceSoundPlayer(createFakeCrashReporter()).playSound('done');
  await flushPromises();

  expect(playerCalls).toEqual([
    ['done.wav', 'seekTo', 0],
    ['done.wav', 'play'],
  ]);
});

it('plays nothing before the audio mode is set', async () => {
  jest.mocked(setAudioModeAsync).mockReturnValue(new Promise(() => {}));

  createDeviceSoundPlayer(createFakeCrashReporter()).playSound('roll');
  await flushPromises();

  expect(playerCalls).toEqual([]);
});

it('reports a failure to set the audio mode once', async () => {
  const crashReporter = createFakeCrashReporter();
  jest.mocked(setAudioModeAsync).mockRejectedValue(new Error('session failure'));

  createDeviceSoundPlayer(crashReporter).playSound('roll');
  await flushPromises();

  expect(crashReporter.errors).toEqual([new Error('session failure')]);
});

it('reports a playback failure instead of throwing', async () => {
  const crashReporter = createFakeCrashReporter();
  const player = { seekTo: jest.fn().mockRejectedValue(new Error('seek failure')) };
  jest.mocked(createAudioPlayer).mockReturnValue(player as unknown as AudioPlayer);

  createDeviceSoundPlayer(crashReporter).playSound('roll');
  await flushPromises();

  expect(crashReporter.errors).toEqual([new Error('seek failure')]);
});
