import { Card, Text } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DemoThumbnail } from '@/components/DemoThumbnail';
import { getExercisesByIds } from '@/domain/exercises/catalog';
import { useAppStore } from '@/hooks/useAppStore';
import { useLayoutSize } from '@/hooks/useLayoutSize';

const FEATURED_EXERCISE_IDS = ['pistol-squat', 'star-jump', 'triangle-pose'];
const THUMBNAIL_CLASSES = [
  'size-24 -rotate-9',
  'z-10 -mx-2 size-29 shadow-raised',
  'size-24 rotate-9',
];
const COMPACT_THUMBNAIL_CLASSES = [
  'size-16 -rotate-9',
  'z-10 -mx-1 size-18 shadow-raised',
  'size-16 rotate-9',
];

type PremiumCardProps = {
  title: string;
};

export function PremiumCard({ title }: PremiumCardProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useAppStore(state => state.catalog);
  const { isShortScreen, isLargeText } = useLayoutSize();
  const isCompact = isShortScreen || isLargeText;
  const thumbnailClasses = isCompact ? COMPACT_THUMBNAIL_CLASSES : THUMBNAIL_CLASSES;

  return (
    <Card variant="main" className={isCompact ? 'items-center py-3.5' : 'items-center py-5.5'}>
      <View className="flex-row items-center pb-3.5">
        {getExercisesByIds(catalog, FEATURED_EXERCISE_IDS).map((exercise, index) => (
          <DemoThumbnail
            key={exercise.id}
            exercise={exercise}
            iconSize={isCompact ? 30 : 44}
            className={thumbnailClasses[index]}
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
