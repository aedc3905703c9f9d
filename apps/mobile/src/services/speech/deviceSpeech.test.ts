import { setImmediate as flushPromises } from 'node:timers/promises';

import { speak, stop } from 'expo-speech';

import { createFakeCrashReporter } from '@test/fakes/recordingFakes';

import { createDeviceSpeech } from './deviceSpeech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

it("speaks English without a region in the system's audio session", async () => {
  createDeviceSpeech(createFakeCrashReporter()).speakText('Squat, 14 reps');
  await flushPromises();

  expect(speak).toHaveBeenCalledWith('Squat, 14 reps', {
    language: 'en',
    useApplicationAudioSession: false,
  });
});

it('waits until the current utterance has stopped', async () => {
  jest.mocked(stop).mockReturnValue(new Promise(() => {}));

  createDeviceSpeech(createFakeCrashReporter()).speakText('Squat');
  await flushPromises();

  expect(speak).not.toHaveBeenCalled();
});

it('speaks only the last of two consecutive texts', async () => {
  const speech = createDeviceSpeech(createFakeCrashReporter());

  speech.speakText('Squat');
  speech.speakText('Plank');
  await flushPromises();

  expect(jest.mocked(speak).mock.calls).toEqual([['Plank', expect.anything()]]);
});

it('stops the current utterance on stopSpeaking', () => {
  createDeviceSpeech(createFakeCrashReporter()).stopSpeaking();

  expect(stop).toHaveBeenCalledTimes(1);
});

it('discards a pending utterance on stopSpeaking', async () => {
  const speech = createDeviceSpeech(createFakeCrashReporter());

  speech.speakText('Squat');
  speech.stopSpeaking();
  await flushPromises();

  expect(speak).not.toHaveBeenCalled();
});

it('reports a native failure instead of throwing', async () => {
  const crashReporter = createFakeCrashReporter();
  jest.mocked(stop).mockRejectedValue(new Error('engine failure'));

  createDeviceSpeech(crashReporter).speakText('Squat');
  await flushPromises();

  expect(crashReporter.errors).toEqual([new Error('engine failure')]);
});
