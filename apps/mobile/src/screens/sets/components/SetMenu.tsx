import { useToast } from '@pipstep/ui';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteUserSet, duplicateSet } from '@/application/sets/userSets';
import { DeleteDialog } from '@/components/DeleteDialog';
import type { MenuItem } from '@/components/MenuSheet';
import { MAX_USER_SET_COUNT, type WorkoutSet } from '@/domain/sets/workoutSet';
import { useAppStore } from '@/hooks/useAppStore';
import { useOperationRunner } from '@/hooks/useOperationRunner';
import { openNewUserSet } from '@/navigation/openNewUserSet';

import { OptionsMenu } from './OptionsMenu';
import { SetLimitDialog } from './SetLimitDialog';

type SetMenuProps = {
  set: WorkoutSet;
};

export function SetMenu({ set }: SetMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runOperation = useOperationRunner();
  const showToast = useToast();
  const isAtSetLimit = useAppStore(state => state.userSets.length >= MAX_USER_SET_COUNT);
  const [openDialog, setOpenDialog] = useState<'limit' | 'delete' | null>(null);

  function handleDuplicate(): void {
    if (isAtSetLimit) {
      setOpenDialog('limit');
      return;
    }
    runOperation(context => {
      openNewUserSet(navigation, duplicateSet(context, set));
      showToast({ message: t('sets.detail.duplicated'), placement: 'bottom' });
    });
  }

  function handleDelete(): void {
    runOperation(context => {
      deleteUserSet(context, set.id);
      navigation.goBack();
    });
  }

  const editItem: MenuItem = {
    icon: Pencil,
    tone: 'ochre',
    title: t('sets.detail.edit'),
    onPress: () => navigation.navigate('SetEditor', { setId: set.id }),
  };
  const duplicateItem: MenuItem = {
    icon: Copy,
    tone: 'sage',
    title: t('sets.detail.duplicate'),
    onPress: handleDuplicate,
  };
  const deleteItem: MenuItem = {
    icon: Trash,
    tone: 'terracotta',
    title: t('common.delete'),
    titleColor: 'danger-text',
    onPress: () => setOpenDialog('delete'),
  };

  return (
    <>
      <OptionsMenu
        title={set.name}
        items={set.origin === 'user' ? [editItem, duplicateItem, deleteItem] : [duplicateItem]}
      />
      <SetLimitDialog isOpen={openDialog === 'limit'} onClose={() => setOpenDialog(null)} />
      <DeleteDialog
        isOpen={openDialog === 'delete'}
        title={t('sets.detail.deleteTitle')}
        message={t('sets.detail.deleteMessage', { name: set.name })}
        onClose={() => setOpenDialog(null)}
        onDelete={handleDelete}
      />
    </>
  );
}
