import { getArchetypeWindow, selectArchetype } from './archetype';

const zeroXp = { fullBodyCore: 0, legsGlutes: 0, cardioHiit: 0, mobilityYoga: 0 };

const tiedInputs: Parameters<typeof selectArchetype>[0] = {
  level: 5,
  currentArchetype: 'none',
  categoryXp: { fullBodyCore: 50, legsGlutes: 10, cardioHiit: 50, mobilityYoga: 10 },
  recentCategories: ['legsGlutes', 'cardioHiit', 'fullBodyCore', 'mobilityYoga'],
};

it.each([
  ['fullBodyCore', 'powerhouse'],
  ['cardioHiit', 'engine'],
  ['legsGlutes', 'anchor'],
  ['mobilityYoga', 'flowMover'],
])('maps a lead in %s to %s', (category, expectedArchetype) => {
  const categoryXp = { ...zeroXp, [category]: 1 };

  expect(selectArchetype({ ...tiedInputs, categoryXp })).toBe(expectedArchetype);
});

it('selects no archetype below level 5', () => {
  expect(selectArchetype({ ...tiedInputs, level: 4 })).toBe('none');
});

it('keeps the current archetype on a tie', () => {
  expect(selectArchetype({ ...tiedInputs, currentArchetype: 'anchor' })).toBe('anchor');
});

it('breaks a first tie by the category trained most recently', () => {
  expect(selectArchetype(tiedInputs)).toBe('engine');
});

it('covers the given day and the previous 29', () => {
  expect(getArchetypeWindow('2027-01-30')).toEqual({
    firstDay: '2027-01-01',
    lastDay: '2027-01-30',
  });
});
