import { QueryClient } from '@tanstack/react-query';

import { openDatabase } from '@/data/database';
import type { Services } from '@/services/services';
import { createAppStore } from '@/stores/appStore';

import type { AppContext } from './appContext';
import { installBundledPacks } from './packs/installPacks';
import { loadStoredState } from './storedState';
import { endAbandonedWorkout } from './workout/endWorkout';

function createQueryClient(): QueryClient {
  // A request fails at once when offline and is never retried. Results are kept on disk, not here.
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

/** Opens and migrates local storage. It uses no network. */
export async function launchApp(services: Services): Promise<AppContext> {
  const database = await openDatabase(await services.openSqliteConnection());
  installBundledPacks(database);
  const store = createAppStore(loadStoredState(database, services.keyValueStorage));
  const context = { services, database, store, queryClient: createQueryClient() };
  endAbandonedWorkout(context);
  return context;
}
