import { Card, Text } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExerciseThumbnail } from '@/components/ExerciseThumbnail';
import { resolveExercises } from '@/domain/exercises/catalog';
import { useAppStore } from '@/hooks/useAppStore';

const FEATURED_EXERCISE_IDS = ['pistol-squat', 'star-jump', 'triangle-pose'];
const THUMBNAIL_CLASSES = [
  'size-24 -rotate-9',
  'z-10 -mx-2 size-29 shadow-raised',
  'size-24 rotate-9',
];

type PremiumCardProps = {
  title: string;
};

export function PremiumCard({ title }: PremiumCardProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useAppStore(state => state.catalog);

  return (
    <Card variant="main" className="items-center py-5.5">
      <View className="flex-row items-center pb-4">
        {resolveExercises(catalog, FEATURED_EXERCISE_IDS).map((exercise, index) => (
          <ExerciseThumbnail
            key={exercise.id}
            exercise={exercise}
            className={THUMBNAIL_CLASSES[index]}
          />
        ))}
      </View>
      <Text variant="overline" color="main-accent" className="text-center">
        {t('paywall.productName')}
      </Text>
      <Text role="heading" variant="display" color="main-foreground" className="text-center">
        {title}
      </Text>
    </Card>
  );
}
