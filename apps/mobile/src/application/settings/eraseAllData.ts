import type { AppContext } from '@/application/appContext';
import { cancelDemoDownload } from '@/application/media/demoDownload';
import { loadStoredState } from '@/application/storedState';
import { deleteUserRecords } from '@/data/deleteUserRecords';
import { notifyHistoryChanged } from '@/stores/appStore';

/** Returns the app to a fresh install, except for the premium entitlement and the catalog. */
export async function eraseAllData(context: AppContext): Promise<void> {
  const { services, database, store } = context;
  deleteUserRecords(database);
  services.keyValueStorage.clearAll();
  cancelDemoDownload(context);
  store.setState({
    ...loadStoredState(database, services.keyValueStorage),
    lastSummary: null,
    demoDownload: { status: 'idle' },
  });
  notifyHistoryChanged(store);
  services.mediaCache.clearFiles();
  services.files.deleteCopies();
  await services.reminders.cancelReminder();
}
