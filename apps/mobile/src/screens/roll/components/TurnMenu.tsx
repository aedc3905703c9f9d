import { useToast } from '@pipstep/ui';
import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hideExercise, restoreHiddenExercise } from '@/application/workout/hideExercise';
import { type MenuItem, MenuSheet } from '@/components/MenuSheet';
import type { Turn } from '@/domain/workout/types';
import { useOperationRunner } from '@/hooks/useOperationRunner';

type TurnMenuProps = {
  /** Null closes the menu. */
  turn: Turn | null;
  canHideExercise: boolean;
  onClose: () => void;
};

export function TurnMenu({ turn, canHideExercise, onClose }: TurnMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runOperation = useOperationRunner();
  const showToast = useToast();

  function handleRestore(exerciseId: string): void {
    runOperation(context => restoreHiddenExercise(context, exerciseId));
  }

  function handleHide(openTurn: Turn): void {
    const { id, name } = openTurn.exercise;
    runOperation(context => {
      if (hideExercise(context, openTurn) === 'hidden') {
        showToast({
          message: t('roll.menu.hidden', { name }),
          action: { label: t('common.undo'), onPress: () => handleRestore(id) },
        });
      } else {
        showToast({ message: t('roll.menu.lastExercise') });
      }
    });
  }

  function buildMenuItems(openTurn: Turn): MenuItem[] {
    const detailsItem: MenuItem = {
      icon: Info,
      tone: 'sage',
      title: t('roll.menu.details'),
      onPress: () => navigation.navigate('ExerciseDetail', { exerciseId: openTurn.exercise.id }),
    };
    const hideItem: MenuItem = {
      icon: EyeOff,
      tone: 'ochre',
      title: t('roll.menu.hide'),
      subtitle: t('roll.menu.hideHint'),
      onPress: () => handleHide(openTurn),
    };
    return canHideExercise ? [detailsItem, hideItem] : [detailsItem];
  }

  return (
    <MenuSheet
      isOpen={turn !== null}
      onClose={onClose}
      title={turn?.exercise.name ?? ''}
      items={turn ? buildMenuItems(turn) : []}
    />
  );
}
