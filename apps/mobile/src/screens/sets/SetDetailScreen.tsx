import { Notice, Screen, Text } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { BackHeader } from '@/components/BackHeader';
import { DetailHeading } from '@/components/DetailHeading';
import { PaywallButton } from '@/components/PaywallButton';
import type { WorkoutSet } from '@/domain/sets/workoutSet';
import { useWorkoutSets } from '@/hooks/useWorkoutSets';
import { joinDetails } from '@/i18n/format';
import type { RootScreenProps } from '@/navigation/routes';

import { SetExerciseCard } from './components/SetExerciseCard';
import { SetMenu } from './components/SetMenu';
import { StartButtons } from './components/StartButtons';
import { getSetAppearance } from './setAppearance';
import { useSetContents } from './useSetContents';

const INITIAL_CARD_COUNT = 7;

export function SetDetailScreen({ route }: RootScreenProps<'SetDetail'>): ReactElement | null {
  const set = useWorkoutSets().find(({ id }) => id === route.params.setId);
  // The set is absent only while the screen closes after Delete.
  return set ? <SetDetail set={set} /> : null;
}

type SetDetailProps = {
  set: WorkoutSet;
};

function SetDetail({ set }: SetDetailProps): ReactElement {
  const { t } = useTranslation();
  const { exercises, playableCount, estimatedMinutes, isLocked } = useSetContents(set);
  const omittedCount = set.exerciseIds.length - playableCount;

  const listHeader = (
    <View className="gap-3">
      <DetailHeading
        {...getSetAppearance(set)}
        title={set.name}
        subtitle={joinDetails(
          t('common.exerciseCount', { count: set.exerciseIds.length }),
          t('sets.aboutMinutes', { count: estimatedMinutes }),
        )}
      />
      {set.origin !== 'user' && <Text color="muted">{set.description}</Text>}
      {!isLocked && omittedCount > 0 && (
        <Notice
          message={
            playableCount > 0
              ? t('sets.detail.omitted', { count: omittedCount })
              : t('sets.detail.nothingPlayable')
          }
        />
      )}
    </View>
  );

  return (
    <Screen
      mode="list"
      header={<BackHeader trailing={!isLocked && <SetMenu set={set} />} />}
      footer={
        isLocked ? <PaywallButton /> : <StartButtons set={set} isDisabled={playableCount === 0} />
      }
    >
      {scrollProps => (
        <FlatList
          {...scrollProps}
          data={exercises}
          // A set may hold an exercise twice.
          keyExtractor={(_, index) => String(index)}
          initialNumToRender={INITIAL_CARD_COUNT}
          renderItem={({ item }) => <SetExerciseCard exercise={item} />}
          ListHeaderComponent={listHeader}
        />
      )}
    </Screen>
  );
}
