import { bundledPacks, type Pack } from '@pipstep/catalog';

import { type Database, runTransaction } from '@/data/database';
import { getPackVersions, savePack, savePackSince } from '@/data/packQueries';
import type { PackUpdate } from '@/services/api/apiClient';

export type InstalledPacks = { newPackNames: string[]; updatedPackNames: string[] };

/** Saves only the packs that are newer than their installed copy. */
function saveNewerPacks(
  database: Database,
  packs: Pack[],
  downloadedAt: number | null,
): InstalledPacks {
  const versions = getPackVersions(database);
  const newerPacks = packs.filter(pack => pack.version > (versions.get(pack.id) ?? 0));
  for (const pack of newerPacks) {
    savePack(database, pack, downloadedAt);
  }
  return {
    newPackNames: newerPacks.filter(pack => !versions.has(pack.id)).map(pack => pack.name),
    updatedPackNames: newerPacks.filter(pack => versions.has(pack.id)).map(pack => pack.name),
  };
}

export function installBundledPacks(database: Database): void {
  runTransaction(database, transaction => saveNewerPacks(transaction, bundledPacks, null));
}

export function installPackUpdate(
  database: Database,
  update: PackUpdate,
  downloadedAt: number,
): InstalledPacks {
  return runTransaction(database, transaction => {
    savePackSince(transaction, update.nextSince);
    return saveNewerPacks(transaction, update.packs, downloadedAt);
  });
}
