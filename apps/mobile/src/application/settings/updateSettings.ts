import type { AppContext } from '@/application/appContext';
import { writeSettings } from '@/data/settingsStorage';
import type { Settings } from '@/domain/settings';

export function updateSettings({ services, store }: AppContext, changes: Partial<Settings>): void {
  const settings = { ...store.getState().settings, ...changes };
  writeSettings(services.keyValueStorage, settings);
  store.setState({ settings });
}
