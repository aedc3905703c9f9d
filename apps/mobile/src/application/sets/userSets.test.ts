import { startWorkout } from '@/application/workout/startWorkout';
import { createTestContext, seedUserSets } from '@test/testContext';

import { deleteUserSet, saveUserSet } from './userSets';

it('stores a name with quotes and SQL as text, with its whitespace collapsed', async () => {
  const context = await createTestContext();

  saveUserSet(context, { name: ` Mum's  "set"; drop table `, exerciseIds: ['squat'] });

  expect(context.store.getState().userSets).toMatchObject([{ name: `Mum's "set"; drop table` }]);
});

it('rejects a duplicate name without quoting it', async () => {
  const context = await createTestContext();
  seedUserSets(context, 1);

  expect(() => saveUserSet(context, { name: 'SET 1', exerciseIds: ['squat'] })).toThrow(
    new Error('Set name is invalid: duplicate'),
  );
});

it('rejects 31 exercises', async () => {
  const context = await createTestContext();

  expect(() =>
    saveUserSet(context, { name: 'Long', exerciseIds: Array(31).fill('squat') }),
  ).toThrow('exerciseIds must hold 1 to 30 ids, got 31');
});

it('rejects a 101st set', async () => {
  const context = await createTestContext();
  seedUserSets(context, 100);

  expect(() => saveUserSet(context, { name: 'Extra', exerciseIds: ['squat'] })).toThrow(
    'Set count is at its limit of 100',
  );
});

it('edits a set while there are 100', async () => {
  const context = await createTestContext();
  const id = saveUserSet(context, { name: 'Legs', exerciseIds: ['squat'] });
  seedUserSets(context, 99);

  saveUserSet(context, { id, name: 'LEGS', exerciseIds: ['squat'] });

  expect(context.store.getState().userSets.find(set => set.id === id)?.name).toBe('LEGS');
});

it('leaves a running workout intact when its set is deleted', async () => {
  const context = await createTestContext();
  seedUserSets(context, 1);
  const set = { ...context.store.getState().userSets[0]!, origin: 'user' as const };
  startWorkout(context, { mode: 'set', set, isShuffled: false });

  deleteUserSet(context, set.id);

  expect(context.store.getState().activeWorkout?.set).toMatchObject({
    name: 'Set 1',
    exerciseIds: ['squat'],
  });
});
