import { useToast } from '@pipstep/ui';
import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hideExercise, restoreHiddenExercise } from '@/application/workout/hideExercise';
import type { MenuItem } from '@/components/MenuSheet';
import { OptionsMenu } from '@/components/OptionsMenu';
import type { Turn } from '@/domain/workout/types';
import { useOperationRunner } from '@/hooks/useOperationRunner';

type TurnMenuProps = {
  turn: Turn;
  canHideExercise: boolean;
};

export function TurnMenu({ turn, canHideExercise }: TurnMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runOperation = useOperationRunner();
  const showToast = useToast();
  const { id: exerciseId, name } = turn.exercise;

  function handleRestore(): void {
    runOperation(context => restoreHiddenExercise(context, exerciseId));
  }

  function handleHide(): void {
    runOperation(context => {
      if (hideExercise(context, turn) === 'hidden') {
        showToast({
          message: t('roll.menu.hidden', { name }),
          action: { label: t('common.undo'), onPress: handleRestore },
        });
      } else {
        showToast({ message: t('roll.menu.lastExercise') });
      }
    });
  }

  const detailsItem: MenuItem = {
    icon: Info,
    tone: 'sage',
    title: t('roll.menu.details'),
    onPress: () => navigation.navigate('ExerciseDetail', { exerciseId }),
  };
  const hideItem: MenuItem = {
    icon: EyeOff,
    tone: 'ochre',
    title: t('roll.menu.hide'),
    subtitle: t('roll.menu.hideHint'),
    onPress: handleHide,
  };

  return (
    <OptionsMenu title={name} items={canHideExercise ? [detailsItem, hideItem] : [detailsItem]} />
  );
}
