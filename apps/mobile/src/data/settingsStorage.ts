import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { KeyValueStorage } from '@/services/storage/storage';

const SETTINGS_KEY = 'settings';

/** A field that an earlier release did not store takes its default. */
export function readSettings(storage: KeyValueStorage): Settings {
  const storedSettings = JSON.parse(storage.getString(SETTINGS_KEY) ?? '{}') as Partial<Settings>;
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

export function writeSettings(storage: KeyValueStorage, settings: Settings): void {
  storage.set(SETTINGS_KEY, JSON.stringify(settings));
}
