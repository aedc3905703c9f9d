import type { QueryClient } from '@tanstack/react-query';

import type { Database } from '@/data/database';
import type { Services } from '@/services/services';
import type { AppStore } from '@/stores/appStore';

/** The first parameter of every operation. */
export type AppContext = {
  services: Services;
  database: Database;
  store: AppStore;
  queryClient: QueryClient;
};

export type Operation = (context: AppContext) => void | Promise<void>;
