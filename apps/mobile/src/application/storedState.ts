import { findActiveWorkout } from '@/data/activeWorkoutQueries';
import type { Database } from '@/data/database';
import { listExercises } from '@/data/packQueries';
import { getProfile } from '@/data/progressQueries';
import { readSettings } from '@/data/settingsStorage';
import { listUserSets } from '@/data/userSetQueries';
import { buildCatalog, type Catalog } from '@/domain/exercises/catalog';
import type { KeyValueStorage } from '@/services/storage/storage';
import type { StoredState } from '@/stores/appStore';

export function loadCatalog(database: Database): Catalog {
  return buildCatalog(listExercises(database), getProfile(database).premium);
}

export function loadStoredState(database: Database, storage: KeyValueStorage): StoredState {
  return {
    activeWorkout: findActiveWorkout(database),
    catalog: loadCatalog(database),
    userSets: listUserSets(database),
    settings: readSettings(storage),
  };
}
