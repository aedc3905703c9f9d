import { IconButton, useToast } from '@pipstep/ui';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { deleteUserSet, duplicateSet } from '@/application/sets/userSets';
import { DeleteDialog } from '@/components/DeleteDialog';
import { type MenuItem, MenuSheet } from '@/components/MenuSheet';
import type { WorkoutSet } from '@/domain/sets/workoutSet';
import { useOperationRunner } from '@/hooks/useOperationRunner';
import { openNewUserSet } from '@/navigation/openNewUserSet';

import { useIsAtSetLimit } from '../useIsAtSetLimit';
import { SetLimitDialog } from './SetLimitDialog';

type SetMenuProps = {
  set: WorkoutSet;
};

export function SetMenu({ set }: SetMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runOperation = useOperationRunner();
  const showToast = useToast();
  const isAtSetLimit = useIsAtSetLimit();
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'limit' | 'delete' | null>(null);

  function handleDuplicate(): void {
    if (isAtSetLimit) {
      setOpenOverlay('limit');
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
    onPress: () => setOpenOverlay('delete'),
  };

  return (
    <>
      <View>
        <IconButton
          icon={Ellipsis}
          accessibilityLabel={t('common.moreOptions')}
          onPress={() => setOpenOverlay('menu')}
        />
        <MenuSheet
          isOpen={openOverlay === 'menu'}
          onClose={() => setOpenOverlay(null)}
          title={set.name}
          items={set.origin === 'user' ? [editItem, duplicateItem, deleteItem] : [duplicateItem]}
        />
      </View>
      <SetLimitDialog isOpen={openOverlay === 'limit'} onClose={() => setOpenOverlay(null)} />
      <DeleteDialog
        isOpen={openOverlay === 'delete'}
        title={t('sets.detail.deleteTitle')}
        message={t('sets.detail.deleteMessage', { name: set.name })}
        onClose={() => setOpenOverlay(null)}
        onDelete={handleDelete}
      />
    </>
  );
}
