import { useToast } from '@pipstep/ui';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type StartRequest, startWorkout } from '@/application/workout/startWorkout';
import { restartIdleClock } from '@/application/workout/updateWorkout';

import { useOperationRunner } from './useOperationRunner';

type RollNavigation = {
  openNewWorkout: (request: StartRequest) => void;
  openActiveWorkout: () => void;
};

export function useRollNavigation(): RollNavigation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runOperation = useOperationRunner();
  const showToast = useToast();

  function openNewWorkout(request: StartRequest): void {
    // The second tap of a double tap arrives after Roll has taken the focus.
    if (!navigation.isFocused()) {
      return;
    }
    runOperation(context => {
      const result = startWorkout(context, request);
      if (result === 'started') {
        navigation.navigate('Roll');
      } else if (result === 'setLocked') {
        navigation.navigate('Paywall');
      } else if (result === 'nothingToRoll') {
        showToast({ message: t('diceFilter.nothingToRoll') });
      }
    });
  }

  function openActiveWorkout(): void {
    runOperation(context => {
      restartIdleClock(context);
      navigation.navigate('Roll');
    });
  }

  return { openNewWorkout, openActiveWorkout };
}
