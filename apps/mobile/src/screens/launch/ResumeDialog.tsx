import { Dialog } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { finishActiveWorkout } from '@/application/workout/endWorkout';
import { closeResumePrompt } from '@/application/workout/startWorkout';
import { useAppStore } from '@/hooks/useAppStore';
import { useOperationRunner } from '@/hooks/useOperationRunner';
import { useRollNavigation } from '@/hooks/useRollNavigation';
import { formatWorkoutName } from '@/i18n/format';

export function ResumeDialog(): ReactElement | null {
  const { t } = useTranslation();
  const workout = useAppStore(state => (state.isResumePromptOpen ? state.activeWorkout : null));
  const runOperation = useOperationRunner();
  const { openActiveWorkout } = useRollNavigation();

  function handleResume(): void {
    runOperation(closeResumePrompt);
    openActiveWorkout();
  }

  if (!workout) {
    return null;
  }
  return (
    <Dialog
      isOpen
      onClose={() => runOperation(closeResumePrompt)}
      title={t('launch.resume.title')}
      message={t('launch.resume.message', {
        name: formatWorkoutName(workout.mode, workout.set?.name),
        count: workout.entries.length,
      })}
      actions={[
        { label: t('launch.resume.resume'), onPress: handleResume },
        { label: t('launch.resume.finish'), onPress: () => runOperation(finishActiveWorkout) },
      ]}
    />
  );
}
