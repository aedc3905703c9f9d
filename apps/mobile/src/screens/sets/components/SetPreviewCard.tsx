import { Card, IconTile, ListRow, Tag, Text } from '@pipstep/ui';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DemoThumbnail } from '@/components/DemoThumbnail';
import type { WorkoutSet } from '@/domain/sets/workoutSet';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { joinDetails } from '@/i18n/format';

import { getSetAppearance } from '../setAppearance';
import { useSetContents } from '../useSetContents';

const TILE_COUNT = 5;

type SetPreviewCardProps = {
  set: WorkoutSet;
};

export function SetPreviewCard({ set }: SetPreviewCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useLayoutSize();
  const { exercises, estimatedMinutes, isLocked } = useSetContents(set);
  // When they do not all fit, the last tile counts the rest.
  const thumbnailCount = exercises.length > TILE_COUNT ? TILE_COUNT - 1 : exercises.length;
  const premiumTag = isLocked && (
    <Tag icon={Lock} label={t('common.premium')} className="gap-1 px-2" />
  );

  return (
    <Card padding="rows" onPress={() => navigation.navigate('SetDetail', { setId: set.id })}>
      <ListRow
        size="large"
        title={set.name}
        subtitle={joinDetails(
          t('common.exerciseCount', { count: set.exerciseIds.length }),
          t('common.minutes', { count: estimatedMinutes }),
        )}
        leading={<IconTile {...getSetAppearance(set)} />}
        trailing={!isLargeText && premiumTag}
        hasChevron={!isLocked}
        className="gap-2.5 pr-3 pl-3.5"
      />
      {isLargeText && premiumTag && <View className="items-start px-3.5 pb-3">{premiumTag}</View>}
      <View aria-hidden className="flex-row px-2.75 pb-2.5">
        {exercises.slice(0, thumbnailCount).map((exercise, index) => (
          <View key={index} className="w-1/5 px-0.75">
            <DemoThumbnail exercise={exercise} className="aspect-square" />
          </View>
        ))}
        {exercises.length > thumbnailCount && (
          <View className="w-1/5 px-0.75">
            <View className="aspect-square items-center justify-center rounded-thumbnail bg-inset">
              <Text variant="label" color="muted" maxFontSizeMultiplier={1.4}>
                {t('sets.moreExercises', { count: exercises.length - thumbnailCount })}
              </Text>
            </View>
          </View>
        )}
      </View>
    </Card>
  );
}
