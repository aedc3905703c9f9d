import type { Category, Difficulty, Exercise, ExerciseKind } from '@pipstep/catalog';

/** Values combine with OR inside a list and with AND across lists. An empty list allows all. */
export type SearchQuery = {
  text: string;
  categories: Category[];
  difficulties: Difficulty[];
  kinds: ExerciseKind[];
};

export type SearchIndex<Item extends Exercise> = { exercise: Item; searchKey: string }[];

export const EMPTY_SEARCH_QUERY: SearchQuery = {
  text: '',
  categories: [],
  difficulties: [],
  kinds: [],
};

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'‘’]/g;
const WORD_SEPARATORS = /[\s\u2010-\u2015.,/&-]+/;
const PLURAL_SUFFIX = /(?<=ch|sh|ss)es$|(?<=..)s$/;

function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .toLowerCase()
    .split(WORD_SEPARATORS);
}

function allowsValue<Value>(allowedValues: Value[], value: Value): boolean {
  return allowedValues.length === 0 || allowedValues.includes(value);
}

/** Normalizes each name once. Keys have no separators, so "pushup" matches "Push-up". */
export function buildSearchIndex<Item extends Exercise>(exercises: Item[]): SearchIndex<Item> {
  return exercises.map(exercise => ({ exercise, searchKey: splitWords(exercise.name).join('') }));
}

export function searchExercises<Item extends Exercise>(
  index: SearchIndex<Item>,
  query: SearchQuery,
): Item[] {
  const terms = splitWords(query.text).map(word => word.replace(PLURAL_SUFFIX, ''));
  return index
    .filter(
      ({ exercise, searchKey }) =>
        allowsValue(query.categories, exercise.category) &&
        allowsValue(query.difficulties, exercise.difficulty) &&
        allowsValue(query.kinds, exercise.kind) &&
        terms.every(term => searchKey.includes(term)),
    )
    .map(({ exercise }) => exercise);
}
