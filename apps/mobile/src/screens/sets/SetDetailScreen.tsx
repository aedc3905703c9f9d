import { Notice, Screen, Text } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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

  return (
    <Screen
      header={<BackHeader trailing={!isLocked && <SetMenu set={set} />} />}
      footer={
        isLocked ? <PaywallButton /> : <StartButtons set={set} isDisabled={playableCount === 0} />
      }
    >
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
      {exercises.map((exercise, index) => (
        <SetExerciseCard key={index} exercise={exercise} />
      ))}
    </Screen>
  );
}
