import { Button } from '@pipstep/ui';
import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WorkoutSet } from '@/domain/sets/workoutSet';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useRollNavigation } from '@/hooks/useRollNavigation';

type StartButtonsProps = {
  set: WorkoutSet;
  isDisabled: boolean;
};

export function StartButtons({ set, isDisabled }: StartButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { openNewWorkout } = useRollNavigation();
  const { isLargeText } = useLayoutSize();
  const buttonClassName = isLargeText ? 'shrink grow px-2.5' : 'flex-1 px-3';

  return (
    <View className="flex-row gap-3">
      <Button
        variant="secondary"
        icon={isLargeText ? undefined : Shuffle}
        label={t('sets.detail.shuffleStart')}
        isDisabled={isDisabled}
        onPress={() => openNewWorkout({ mode: 'set', set, isShuffled: true })}
        className={buttonClassName}
      />
      <Button
        icon={isLargeText ? undefined : Play}
        label={t('sets.detail.start')}
        isDisabled={isDisabled}
        onPress={() => openNewWorkout({ mode: 'set', set, isShuffled: false })}
        className={buttonClassName}
      />
    </View>
  );
}
