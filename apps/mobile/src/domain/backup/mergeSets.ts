import { createCopyName, validateSetName } from '@/domain/sets/setName';
import { MAX_USER_SET_COUNT, type UserSet } from '@/domain/sets/workoutSet';

export type SetMerge = {
  /** The sets to write, in order. Each has a name that no other set uses at that point. */
  changedSets: UserSet[];
  /** The names of the backup's sets that do not fit under the limit. */
  omittedNames: string[];
};

/** Merges by id. Of two copies of a set, the one updated last wins. */
export function mergeSets(
  deviceSets: UserSet[],
  backupSets: UserSet[],
  copyLabel: string,
): SetMerge {
  const setsById = new Map(deviceSets.map(set => [set.id, set]));
  const merge: SetMerge = { changedSets: [], omittedNames: [] };
  // Updates come first, because a renamed set can free a name that a new set needs.
  const knownSets = backupSets.filter(set => setsById.has(set.id));
  const newSets = backupSets.filter(set => !setsById.has(set.id));
  for (const backupSet of [...knownSets, ...newSets]) {
    const existingSet = setsById.get(backupSet.id);
    if (!existingSet && setsById.size >= MAX_USER_SET_COUNT) {
      merge.omittedNames.push(backupSet.name);
    } else if (!existingSet || backupSet.updatedAt > existingSet.updatedAt) {
      setsById.delete(backupSet.id);
      const usedNames = [...setsById.values()].map(set => set.name);
      const name =
        validateSetName(backupSet.name, usedNames) === 'duplicate'
          ? createCopyName(backupSet.name, copyLabel, usedNames)
          : backupSet.name;
      const changedSet = { ...backupSet, name };
      setsById.set(changedSet.id, changedSet);
      merge.changedSets.push(changedSet);
    }
  }
  return merge;
}
