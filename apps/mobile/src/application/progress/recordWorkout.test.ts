import { CATEGORIES, type Category } from '@pipstep/catalog';

import { updateProfile } from '@/data/progressQueries';
import { ROLLS } from '@/domain/dice/roll';
import type { EndedWorkout } from '@/domain/workout/endedWorkout';
import { buildEntry } from '@test/builders';
import { createTestContext, seedWorkout } from '@test/testContext';

import { readProgressDetails } from './readProgress';

function buildEntries(count: number) {
  return Array.from({ length: count }, () => buildEntry());
}

function buildCategoryWorkout(dayKey: string, category: Category, amount: number) {
  return { dayKey, entries: [buildEntry({ category, amount, completedAt: Date.parse(dayKey) })] };
}

const categoryEntries = CATEGORIES.map(category => buildEntry({ category }));
const rollEntries = ROLLS.map(roll => buildEntry({ roll }));

describe.each<[string, Partial<EndedWorkout>, Partial<EndedWorkout>]>([
  [
    'reps1000',
    { entries: [buildEntry({ amount: 1000 })] },
    { entries: [buildEntry({ amount: 999 })] },
  ],
  ['week60Minutes', { durationSec: 3600 }, { durationSec: 3599 }],
  ['allCategories', { entries: categoryEntries }, { entries: categoryEntries.slice(1) }],
  ['allRolls', { entries: rollEntries }, { entries: rollEntries.slice(1) }],
  [
    'endless50',
    { mode: 'endless', entries: buildEntries(50) },
    { mode: 'endless', entries: buildEntries(49) },
  ],
  [
    'endless10',
    { mode: 'endless', entries: buildEntries(10) },
    { mode: 'single', entries: buildEntries(10) },
  ],
  [
    'reps100',
    { entries: [buildEntry({ amount: 100 })] },
    { entries: [buildEntry({ kind: 'timed', amount: 100 })] },
  ],
])('trophy %s', (trophyId, sufficientWorkout, insufficientWorkout) => {
  it('unlocks when its rule is met', async () => {
    const rewards = seedWorkout(await createTestContext(), sufficientWorkout);

    expect(rewards.newTrophyIds).toContain(trophyId);
  });

  it('stays locked when its rule is narrowly missed', async () => {
    const rewards = seedWorkout(await createTestContext(), insufficientWorkout);

    expect(rewards.newTrophyIds).not.toContain(trophyId);
  });
});

it.each([
  ['2027-01-08', []],
  ['2027-01-09', ['comeback']],
])('awards a second workout on %s, after one on 2027-01-01, %j', async (dayKey, expectedIds) => {
  const context = await createTestContext();
  seedWorkout(context, { dayKey: '2027-01-01' });

  expect(seedWorkout(context, { dayKey }).newTrophyIds).toEqual(expectedIds);
});

it('does not add up the minutes of two weeks', async () => {
  const context = await createTestContext();
  seedWorkout(context, { dayKey: '2027-01-10', durationSec: 1800 });

  const rewards = seedWorkout(context, { dayKey: '2027-01-11', durationSec: 1800 });

  expect(rewards.newTrophyIds).not.toContain('week60Minutes');
});

it("starts the trophy week on the device's first weekday", async () => {
  const context = await createTestContext();
  context.services.device.getFirstWeekday = () => 0;
  seedWorkout(context, { dayKey: '2027-01-10', durationSec: 1800 });

  const rewards = seedWorkout(context, { dayKey: '2027-01-11', durationSec: 1800 });

  expect(rewards.newTrophyIds).toContain('week60Minutes');
});

it('can award every trophy with free exercises alone', async () => {
  const context = await createTestContext();
  const entries = context.store
    .getState()
    .catalog.playableExercises.map(({ id, category, kind, base }, index) =>
      buildEntry({ exerciseId: id, category, kind, amount: base, roll: ROLLS[index % 6] }),
    );
  const workouts: Partial<EndedWorkout>[] = [
    { dayKey: '2027-01-01' },
    { dayKey: '2027-01-11' },
    { dayKey: '2027-01-12', mode: 'endless' },
    ...Array(97).fill({ dayKey: '2027-01-13', mode: 'set', setId: 'set-1' }),
  ];

  workouts.forEach(workout => seedWorkout(context, { ...workout, entries, durationSec: 900 }));

  const { trophies } = readProgressDetails(context, '2027-01-13');
  expect(trophies.filter(trophy => trophy.unlockedAt !== null)).toHaveLength(30);
});

describe('archetype', () => {
  async function createLevel5Context() {
    const context = await createTestContext();
    updateProfile(context.database, { xpTotal: 1000 });
    return context;
  }

  it('counts XP from 29 days earlier', async () => {
    const context = await createLevel5Context();
    seedWorkout(context, buildCategoryWorkout('2027-01-01', 'cardioHiit', 50));

    const rewards = seedWorkout(context, buildCategoryWorkout('2027-01-30', 'legsGlutes', 10));

    expect(rewards.newArchetype).toBeNull();
  });

  it('ignores XP from 30 days earlier', async () => {
    const context = await createLevel5Context();
    seedWorkout(context, buildCategoryWorkout('2027-01-01', 'cardioHiit', 50));

    const rewards = seedWorkout(context, buildCategoryWorkout('2027-01-31', 'legsGlutes', 10));

    expect(rewards.newArchetype).toBe('anchor');
  });

  it('goes to the category trained last when the first one is a tie', async () => {
    const context = await createTestContext();
    seedWorkout(context, buildCategoryWorkout('2027-01-01', 'cardioHiit', 500));

    const rewards = seedWorkout(context, buildCategoryWorkout('2027-01-02', 'mobilityYoga', 500));

    expect(rewards.newArchetype).toBe('flowMover');
  });

  it('does not change as time passes', async () => {
    const context = await createLevel5Context();
    seedWorkout(context, buildCategoryWorkout('2027-01-01', 'cardioHiit', 50));

    expect(readProgressDetails(context, '2028-01-01').archetype).toBe('engine');
  });
});
