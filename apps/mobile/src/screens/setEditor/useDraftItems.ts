import { useState } from 'react';
import { reorderItems } from 'react-native-reorderable-list';

import { MAX_SET_EXERCISE_COUNT } from '@/domain/sets/workoutSet';

/** A set may hold an exercise twice, so each item has its own key. */
export type DraftItem = { key: string; exerciseId: string };

type DraftList = { items: DraftItem[]; nextKey: number };

export type DraftItems = {
  items: DraftItem[];
  moveItem: (fromIndex: number, toIndex: number) => void;
  removeItem: (item: DraftItem) => void;
  restoreItem: (item: DraftItem, index: number) => void;
};

function appendExercises({ items, nextKey }: DraftList, exerciseIds: string[]): DraftList {
  const newItems = exerciseIds.map((exerciseId, index) => ({
    key: String(nextKey + index),
    exerciseId,
  }));
  return { items: [...items, ...newItems], nextKey: nextKey + newItems.length };
}

/** Holds the exercise list of the editor. Each new `pickedExerciseIds` array is appended once. */
export function useDraftItems(
  initialExerciseIds: string[],
  pickedExerciseIds: string[] | undefined,
): DraftItems {
  const [list, setList] = useState(() =>
    appendExercises({ items: [], nextKey: 0 }, initialExerciseIds),
  );
  const [appendedExerciseIds, setAppendedExerciseIds] = useState(pickedExerciseIds);
  if (pickedExerciseIds && pickedExerciseIds !== appendedExerciseIds) {
    setAppendedExerciseIds(pickedExerciseIds);
    setList(appendExercises(list, pickedExerciseIds));
  }

  function updateItems(getNextItems: (items: DraftItem[]) => DraftItem[]): void {
    setList(current => ({ ...current, items: getNextItems(current.items) }));
  }

  return {
    items: list.items,
    moveItem: (fromIndex, toIndex) => updateItems(items => reorderItems(items, fromIndex, toIndex)),
    removeItem: item => updateItems(items => items.filter(other => other !== item)),
    restoreItem: (item, index) =>
      updateItems(items =>
        items.includes(item) || items.length >= MAX_SET_EXERCISE_COUNT
          ? items
          : [...items.slice(0, index), item, ...items.slice(index)],
      ),
  };
}
