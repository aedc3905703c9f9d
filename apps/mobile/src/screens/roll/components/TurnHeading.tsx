import { IconButton, Text } from '@pipstep/ui';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryTag } from '@/components/CategoryTag';
import type { ActiveWorkout, Turn } from '@/domain/workout/types';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { useWorkoutDispatch } from '../useWorkoutDispatch';

/** A longer name would wrap at the display size and take its second line from the clip. */
const MAX_DISPLAY_NAME_LENGTH = 16;

type TurnHeadingProps = {
  workout: ActiveWorkout;
  turn: Turn;
  onOpenMenu: () => void;
};

export function TurnHeading({ workout, turn, onOpenMenu }: TurnHeadingProps): ReactElement {
  const { t } = useTranslation();
  const dispatchAction = useWorkoutDispatch();
  const { isShortScreen } = useLayoutSize();
  const isCompact = isShortScreen || turn.exercise.name.length > MAX_DISPLAY_NAME_LENGTH;
  const undoableEntry = workout.undoCursor && workout.entries.at(-1);

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 gap-0.5">
        <CategoryTag category={turn.exercise.category} />
        <Text role="heading" variant={isCompact ? 'title' : 'display'}>
          {turn.exercise.name}
        </Text>
      </View>
      {undoableEntry && (
        <IconButton
          icon={Undo2}
          accessibilityLabel={t('roll.undoLast', { name: undoableEntry.exerciseName })}
          onPress={() => dispatchAction({ type: 'undo' })}
        />
      )}
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={t('common.moreOptions')}
        onPress={onOpenMenu}
      />
    </View>
  );
}
