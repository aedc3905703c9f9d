import initSqlJs, { type Database } from 'sql.js';

import { systemClock } from '@/services/clock/clock';
import type { Services } from '@/services/services';
import { createFakeBilling, type FakeBilling } from '@dev/mobile/fakes/fakeBilling';
import { createSqlJsConnection } from '@dev/mobile/fakes/sqlJsConnection';

import { createFakeApiClient, type FakeApiClient } from './fakes/fakeApiClient';
import { createFakeFileExchange, type FakeFileExchange } from './fakes/fakeFileExchange';
import { createFakeLifecycle, type FakeLifecycle } from './fakes/fakeLifecycle';
import { createFakeMediaCache, type FakeMediaCache } from './fakes/fakeMediaCache';
import { createFakeRandom, type FakeRandom } from './fakes/fakeRandom';
import { createFakeReminders, type FakeReminders } from './fakes/fakeReminders';
import {
  createMemoryKeyValueStorage,
  type MemoryKeyValueStorage,
} from './fakes/memoryKeyValueStorage';
import {
  createFakeCrashReporter,
  createFakeHaptics,
  createFakeSoundPlayer,
  createFakeSpeech,
  type FakeCrashReporter,
  type FakeHaptics,
  type FakeSoundPlayer,
  type FakeSpeech,
} from './fakes/recordingFakes';

const MONDAY = 1;

type Fakes = {
  api: FakeApiClient;
  billing: FakeBilling;
  crashReporter: FakeCrashReporter;
  files: FakeFileExchange;
  haptics: FakeHaptics;
  keyValueStorage: MemoryKeyValueStorage;
  lifecycle: FakeLifecycle;
  mediaCache: FakeMediaCache;
  random: FakeRandom;
  reminders: FakeReminders;
  sound: FakeSoundPlayer;
  speech: FakeSpeech;
  /** The database behind every connection from `openSqliteConnection`. */
  sqlite: Database;
};

export type FakeServices = Omit<Services, keyof Fakes> & Fakes;

/** Creates in-memory services. Starting the app again with the same object simulates a restart. */
export async function createFakeServices(databaseFile?: Uint8Array): Promise<FakeServices> {
  const sqlJs = await initSqlJs();
  const sqlite = new sqlJs.Database(databaseFile);

  return {
    api: createFakeApiClient(),
    billing: createFakeBilling(createMemoryKeyValueStorage()),
    clock: systemClock,
    crashReporter: createFakeCrashReporter(),
    device: {
      appVersion: '1.0.0',
      platform: 'ios',
      getFirstWeekday: () => MONDAY,
      uses24HourClock: () => true,
    },
    files: createFakeFileExchange(),
    haptics: createFakeHaptics(),
    keyValueStorage: createMemoryKeyValueStorage(),
    lifecycle: createFakeLifecycle(),
    mediaCache: createFakeMediaCache(),
    openSqliteConnection: async () => createSqlJsConnection(sqlite),
    random: createFakeRandom(),
    reminders: createFakeReminders(),
    sound: createFakeSoundPlayer(),
    speech: createFakeSpeech(),
    sqlite,
    TimePicker: () => null,
  };
}
