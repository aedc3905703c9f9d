import type { AppContext } from '@/application/appContext';
import { deleteUserSetRow, listUserSets, upsertUserSet } from '@/data/userSetQueries';
import { createCopyName, normalizeSetName, validateSetName } from '@/domain/sets/setName';
import {
  isValidExerciseCount,
  MAX_SET_EXERCISE_COUNT,
  MAX_USER_SET_COUNT,
  type WorkoutSet,
} from '@/domain/sets/workoutSet';
import { i18n } from '@/i18n/i18n';

/** `id` is undefined for a new set. */
export type UserSetInput = { id?: string; name: string; exerciseIds: string[] };

/** Saves the draft and returns the set's id. Throws if the draft breaks a limit. */
export function saveUserSet(
  { services, database, store }: AppContext,
  draft: UserSetInput,
): string {
  const { userSets } = store.getState();
  const otherNames = userSets.filter(set => set.id !== draft.id).map(set => set.name);
  const nameError = validateSetName(draft.name, otherNames);
  if (nameError) {
    throw new Error(`Set name is invalid: ${nameError}`);
  }
  if (!isValidExerciseCount(draft.exerciseIds.length)) {
    throw new Error(
      `exerciseIds must hold 1 to ${MAX_SET_EXERCISE_COUNT} ids, got ${draft.exerciseIds.length}`,
    );
  }
  if (otherNames.length >= MAX_USER_SET_COUNT) {
    throw new Error(`Set count is at its limit of ${MAX_USER_SET_COUNT}`);
  }
  const now = services.clock.getTime();
  const id = draft.id ?? services.random.createUuid();
  upsertUserSet(database, {
    id,
    name: normalizeSetName(draft.name),
    exerciseIds: draft.exerciseIds,
    createdAt: userSets.find(set => set.id === id)?.createdAt ?? now,
    updatedAt: now,
  });
  store.setState({ userSets: listUserSets(database) });
  return id;
}

/** Saves a copy of `set` among the user's sets and returns its id. */
export function duplicateSet(context: AppContext, set: WorkoutSet): string {
  const usedNames = context.store.getState().userSets.map(userSet => userSet.name);
  const name = createCopyName(set.name, i18n.t('sets.copyLabel'), usedNames);
  return saveUserSet(context, { name, exerciseIds: set.exerciseIds });
}

export function deleteUserSet({ database, store }: AppContext, setId: string): void {
  deleteUserSetRow(database, setId);
  store.setState({ userSets: listUserSets(database) });
}
