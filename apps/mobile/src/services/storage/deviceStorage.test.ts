import { openDatabaseAsync } from 'expo-sqlite';
import { createMMKV } from 'react-native-mmkv';

import { createDeviceKeyValueStorage, openDeviceSqliteConnection } from './deviceStorage';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

it('opens the database file that installed apps use', async () => {
  await openDeviceSqliteConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('pipstep.db');
});

it('opens the MMKV instance that installed apps use', () => {
  createDeviceKeyValueStorage();

  expect(createMMKV).toHaveBeenCalledWith({ id: 'preferences' });
});
