import { type ScrollProps, SectionHeader, useToast } from '@pipstep/ui';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { type ReorderableListProps } from 'react-native-reorderable-list';

import { getExercisesByIds } from '@/domain/exercises/catalog';
import { estimateMinutes } from '@/domain/sets/estimateMinutes';
import { MAX_SET_EXERCISE_COUNT } from '@/domain/sets/workoutSet';
import { useAppStore, useSetting } from '@/hooks/useAppStore';

import type { DraftItem, DraftItems } from '../useDraftItems';
import { DraftFooter } from './DraftFooter';
import { DraftItemMenu } from './DraftItemMenu';
import { DraftRow } from './DraftRow';

type ListPanGesture = ReorderableListProps<DraftItem>['panGesture'];

/** A vertical pan drags a row; a horizontal one is left to the row's swipe. */
function createDragGesture(): ListPanGesture {
  const gesture = Gesture.Pan().activeOffsetY([-8, 8]).failOffsetX([-8, 8]);
  // The list takes a builder gesture, but its types name Gesture Handler 3's hook gesture.
  return gesture as unknown as ListPanGesture;
}

type DraftListProps = DraftItems & {
  scrollProps: ScrollProps;
};

export function DraftList({
  items,
  moveItem,
  removeItem,
  restoreItem,
  scrollProps,
}: DraftListProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const catalog = useAppStore(state => state.catalog);
  const repScale = useSetting('repScale');
  const dragGesture = useMemo(() => createDragGesture(), []);
  const [menuItem, setMenuItem] = useState<DraftItem | null>(null);
  const hideUndoToastRef = useRef<() => void>(null);

  // After the editor closes, Undo has no effect and its toast would cover the next screen.
  useEffect(() => () => hideUndoToastRef.current?.(), []);

  const exerciseIds = items.map(item => item.exerciseId);
  const minutes = estimateMinutes(getExercisesByIds(catalog, exerciseIds), repScale);

  function getName({ exerciseId }: DraftItem): string {
    return catalog.exercisesById.get(exerciseId)?.name ?? t('sets.editor.missingExercise');
  }

  function handleRemove(item: DraftItem): void {
    const index = items.indexOf(item);
    removeItem(item);
    hideUndoToastRef.current = showToast({
      message: t('sets.editor.removed', { name: getName(item) }),
      placement: 'bottom',
      action: { label: t('common.undo'), onPress: () => restoreItem(item, index) },
    });
  }

  return (
    <>
      <View className="px-5 pt-2">
        <SectionHeader
          title={t('sets.editor.exerciseCount', {
            count: items.length,
            limit: MAX_SET_EXERCISE_COUNT,
          })}
          trailingText={minutes > 0 ? t('sets.aboutMinutes', { count: minutes }) : undefined}
        />
      </View>
      <ReorderableList
        {...scrollProps}
        // Rows carry their own spacing, because the list measures cells without the gap.
        contentContainerStyle={{ ...scrollProps.contentContainerStyle, gap: 0 }}
        data={items}
        keyExtractor={item => item.key}
        panGesture={dragGesture}
        shouldUpdateActiveItem
        cellAnimations={{ opacity: 1 }}
        onReorder={({ from, to }) => moveItem(from, to)}
        renderItem={({ item }) => (
          <DraftRow
            name={getName(item)}
            exercise={catalog.exercisesById.get(item.exerciseId)}
            onOpenMenu={() => setMenuItem(item)}
            onRemove={() => handleRemove(item)}
          />
        )}
        ListFooterComponent={<DraftFooter exerciseCount={items.length} />}
      />
      <DraftItemMenu
        item={menuItem}
        items={items}
        title={menuItem ? getName(menuItem) : ''}
        onMove={moveItem}
        onRemove={handleRemove}
        onClose={() => setMenuItem(null)}
      />
    </>
  );
}
