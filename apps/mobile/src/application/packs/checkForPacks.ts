import type { AppContext } from '@/application/appContext';
import { updateSettings } from '@/application/settings/updateSettings';
import { loadCatalog } from '@/application/storedState';
import { getPackSince } from '@/data/packQueries';
import { getDayKey } from '@/domain/calendar';

import { type InstalledPacks, installPackUpdate } from './installPacks';

export type PackCheckResult = ({ status: 'checked' } & InstalledPacks) | { status: 'offline' };

export async function checkForPacks(context: AppContext): Promise<PackCheckResult> {
  const { services, database, store, queryClient } = context;
  const since = getPackSince(database);
  // The API client reports the failures that are not caused by the network.
  const update = await queryClient
    .fetchQuery({ queryKey: ['packs', since], queryFn: () => services.api.fetchPacks(since) })
    .catch(() => null);
  if (!update) {
    return { status: 'offline' };
  }
  const installedPacks = installPackUpdate(database, update, services.clock.getTime());
  if (update.packs.length > 0) {
    store.setState({ catalog: loadCatalog(database) });
  }
  return { status: 'checked', ...installedPacks };
}

/** Checks at most once a calendar day, and leaves the names of new packs for Home to mention. */
export async function checkForPacksDaily(context: AppContext): Promise<void> {
  const { services, store } = context;
  const today = getDayKey(services.clock.getTime());
  if (store.getState().settings.lastPackCheckDay === today) {
    return;
  }
  updateSettings(context, { lastPackCheckDay: today });
  const result = await checkForPacks(context);
  if (result.status === 'checked' && result.newPackNames.length > 0) {
    const { unseenPackNames } = store.getState().settings;
    updateSettings(context, { unseenPackNames: [...unseenPackNames, ...result.newPackNames] });
  }
}
