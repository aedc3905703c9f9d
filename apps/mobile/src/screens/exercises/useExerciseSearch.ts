import debounce from 'lodash.debounce';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import type { CatalogExercise } from '@/domain/exercises/catalog';
import {
  buildSearchIndex,
  EMPTY_SEARCH_QUERY,
  searchExercises,
  type SearchQuery,
} from '@/domain/exercises/search';
import { useAppStore } from '@/hooks/useAppStore';

const DEBOUNCE_MS = 150;

export type ExerciseSearch = {
  /** The text in the field. `query.text` follows it after the debounce. */
  inputText: string;
  query: SearchQuery;
  results: CatalogExercise[];
  exerciseCount: number;
  changeText: (text: string) => void;
  changeFilters: (changes: Partial<SearchQuery>) => void;
  clearSearch: () => void;
};

export function useExerciseSearch(): ExerciseSearch {
  const exercises = useAppStore(state => state.catalog.currentExercises);
  const [inputText, setInputText] = useState('');
  const [query, setQuery] = useState(EMPTY_SEARCH_QUERY);
  const index = useMemo(() => buildSearchIndex(exercises), [exercises]);
  // A chip responds at once, and its results follow in an interruptible render.
  const deferredQuery = useDeferredValue(query);
  const results = useMemo(() => searchExercises(index, deferredQuery), [index, deferredQuery]);
  const applyText = useMemo(
    () => debounce((text: string) => setQuery(current => ({ ...current, text })), DEBOUNCE_MS),
    [],
  );

  useEffect(() => () => applyText.cancel(), [applyText]);

  return {
    inputText,
    query,
    results,
    exerciseCount: exercises.length,
    changeText: text => {
      setInputText(text);
      applyText(text);
    },
    changeFilters: changes => setQuery(current => ({ ...current, ...changes })),
    clearSearch: () => {
      applyText.cancel();
      setInputText('');
      setQuery(EMPTY_SEARCH_QUERY);
    },
  };
}
