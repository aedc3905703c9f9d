import { Card, Icon, IconTile, ListRow, mergeClasses, Text } from '@pipstep/ui';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { ExerciseRow } from '@/components/ExerciseRow';
import { getAmountRange } from '@/domain/dice/amount';
import type { CatalogExercise } from '@/domain/exercises/catalog';
import { useAppContext } from '@/hooks/useAppContext';
import { useSetting } from '@/hooks/useAppStore';
import { formatAmountRange } from '@/i18n/format';

const DRAG_DELAY_MS = 180;
const REMOVE_THRESHOLD = 110;

type DraftRowProps = {
  name: string;
  /** Undefined when the exercise's pack is not installed. */
  exercise: CatalogExercise | undefined;
  onOpenMenu: () => void;
  onRemove: () => void;
};

export function DraftRow({ name, exercise, onOpenMenu, onRemove }: DraftRowProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAppContext().services;
  const repScale = useSetting('repScale');
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();

  function handleLongPress(): void {
    haptics.playPattern('selection');
    startDrag();
  }

  return (
    <View className="pb-3">
      <Swipeable
        rightThreshold={REMOVE_THRESHOLD}
        renderRightActions={(_, translation) => <RemoveBackground translation={translation} />}
        onSwipeableOpen={onRemove}
        containerStyle={{ overflow: 'visible' }}
      >
        <Card
          padding="none"
          className={mergeClasses('flex-row', isDragged && 'shadow-raised dark:border-outline')}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onLongPress={handleLongPress}
            className="-mr-4 flex-1"
          >
            {exercise ? (
              <ExerciseRow
                exercise={exercise}
                subtitle={formatAmountRange(exercise.kind, getAmountRange(exercise, repScale))}
              />
            ) : (
              <ListRow
                size="large"
                title={name}
                titleColor="muted"
                subtitle={t('sets.editor.missingExerciseHint')}
                leading={<IconTile icon={PackagePlus} tone="neutral" />}
              />
            )}
          </Pressable>
          <Pressable
            role="button"
            aria-label={t('sets.editor.reorder', { name })}
            delayLongPress={DRAG_DELAY_MS}
            onPress={onOpenMenu}
            onLongPress={handleLongPress}
            className="w-13 items-center justify-center active:opacity-50"
          >
            <Icon icon={GripVertical} color="muted" />
          </Pressable>
        </Card>
      </Swipeable>
    </View>
  );
}

type RemoveBackgroundProps = {
  translation: SharedValue<number>;
};

function RemoveBackground({ translation }: RemoveBackgroundProps): ReactElement {
  const { t } = useTranslation();
  // Behind a row at rest, the colour would show through the row's antialiased corners.
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: translation.get() < -1 ? 1 : 0 }));

  return (
    <Animated.View
      aria-hidden
      className="flex-1 items-end justify-center rounded-card bg-danger pr-5"
      style={visibilityStyle}
    >
      <View className="items-center gap-0.5">
        <Icon icon={Trash} color="danger-foreground" />
        <Text variant="captionStrong" color="danger-foreground" maxFontSizeMultiplier={1.3}>
          {t('sets.editor.remove')}
        </Text>
      </View>
    </Animated.View>
  );
}
