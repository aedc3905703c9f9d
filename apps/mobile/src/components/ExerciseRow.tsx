import { Icon, ListRow } from '@pipstep/ui';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type CatalogExercise, isPlayable } from '@/domain/exercises/catalog';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { joinDetails } from '@/i18n/format';

import { DemoThumbnail } from './DemoThumbnail';

type ExerciseRowProps = {
  exercise: CatalogExercise;
  subtitle: string;
  value?: string;
  trailing?: ReactNode;
};

/** The content of an exercise's card. An exercise that cannot be played is dimmed and says why. */
export function ExerciseRow({
  exercise,
  subtitle,
  value,
  trailing,
}: ExerciseRowProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayoutSize();
  const { availability } = exercise;

  return (
    <ListRow
      size="large"
      title={exercise.name}
      subtitle={
        availability === 'playable'
          ? subtitle
          : joinDetails(t(`common.category.${exercise.category}`), t(`exercises.${availability}`))
      }
      value={value}
      isValueStacked={isLargeText || !isPlayable(exercise)}
      titleColor={isPlayable(exercise) ? 'foreground' : 'muted'}
      leading={
        <View className={isPlayable(exercise) ? undefined : 'opacity-45'}>
          <DemoThumbnail exercise={exercise} />
        </View>
      }
      trailing={
        <>
          {availability === 'locked' && <Icon icon={Lock} size={18} color="muted" />}
          {trailing}
        </>
      }
      className="pl-2.5"
    />
  );
}
