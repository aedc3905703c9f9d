import { buildExercise } from '@test/builders';

import { buildSearchIndex, EMPTY_SEARCH_QUERY, searchExercises, type SearchQuery } from './search';

const index = buildSearchIndex([
  buildExercise({ name: 'Push-up', category: 'fullBodyCore', difficulty: 2 }),
  buildExercise({ name: 'Crunch', category: 'fullBodyCore' }),
  buildExercise({ name: 'Wall sit', category: 'legsGlutes', kind: 'timed' }),
  buildExercise({ name: 'Plié squat', category: 'legsGlutes' }),
  buildExercise({ name: "Child's pose", category: 'mobilityYoga', kind: 'timed' }),
]);

function searchNames(query: Partial<SearchQuery>) {
  return searchExercises(index, { ...EMPTY_SEARCH_QUERY, ...query }).map(({ name }) => name);
}

it.each([
  ['pushups', 'Push-up'],
  ['  PUSH   UPS ', 'Push-up'],
  ['push–up', 'Push-up'],
  ['sit wall', 'Wall sit'],
  ['plie', 'Plié squat'],
  ['crunches', 'Crunch'],
  ['child’s pose', "Child's pose"],
  ['childs', "Child's pose"],
])('matches the text %j to %s', (text, expectedName) => {
  expect(searchNames({ text })).toEqual([expectedName]);
});

it('treats pattern characters as text', () => {
  expect(searchNames({ text: '%*(' })).toEqual([]);
});

it('lists every exercise for an empty query', () => {
  expect(searchNames({})).toHaveLength(5);
});

it('combines chips of one group with OR', () => {
  expect(searchNames({ categories: ['fullBodyCore', 'mobilityYoga'] })).toEqual([
    'Push-up',
    'Crunch',
    "Child's pose",
  ]);
});

it('combines chips of different groups with AND', () => {
  expect(searchNames({ categories: ['legsGlutes'], kinds: ['timed'] })).toEqual(['Wall sit']);
});

it('filters by difficulty', () => {
  expect(searchNames({ difficulties: [2] })).toEqual(['Push-up']);
});
