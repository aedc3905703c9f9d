import type { AppContext } from '@/application/appContext';
import { cancelDemoDownload } from '@/application/media/demoDownload';
import { loadStoredState } from '@/application/storedState';
import { runTransaction } from '@/data/database';
import { deleteUserRecords } from '@/data/deleteUserRecords';
import { notifyHistoryChanged } from '@/stores/appStore';

/** Returns the app to a fresh install, except for the premium entitlement and the catalog. */
export async function eraseAllData(context: AppContext): Promise<void> {
  const { services, database, store } = context;
  runTransaction(database, deleteUserRecords);
  services.keyValueStorage.clearAll();
  store.setState({ ...loadStoredState(database, services.keyValueStorage), lastSummary: null });
  notifyHistoryChanged(store);
  cancelDemoDownload(context);
  await services.reminders.cancelReminder();
  services.mediaCache.clearFiles();
}
