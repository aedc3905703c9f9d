import { Card, Dialog, IconTile, ListRow, TextField, useToast } from '@pipstep/ui';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { eraseAllData } from '@/application/settings/eraseAllData';
import { useOperationRunner } from '@/hooks/useOperationRunner';

export function EraseCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runOperation = useOperationRunner();
  const showToast = useToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [confirmationText, setConfirmationText] = useState('');

  function closeDialog(): void {
    setIsDialogOpen(false);
    setConfirmationText('');
  }

  function handleErase(): void {
    closeDialog();
    runOperation(async context => {
      await eraseAllData(context);
      navigation.navigate('Home', undefined, { pop: true });
      showToast({ message: t('settings.erase.finished') });
    });
  }

  return (
    <>
      <Card padding="rows" onPress={() => setIsDialogOpen(true)} className="mt-1">
        <ListRow
          title={t('settings.erase.title')}
          titleColor="danger-text"
          leading={<IconTile icon={Trash} tone="terracotta" size="small" />}
        />
      </Card>
      <Dialog
        isOpen={isDialogOpen}
        onClose={closeDialog}
        title={t('settings.erase.dialogTitle')}
        message={t('settings.erase.message')}
        actions={[
          {
            label: t('settings.erase.confirm'),
            variant: 'danger',
            isDisabled: confirmationText.trim() !== t('settings.erase.keyword'),
            onPress: handleErase,
          },
          { label: t('common.cancel'), onPress: closeDialog },
        ]}
      >
        <TextField
          label={t('settings.erase.label')}
          value={confirmationText}
          onChangeText={setConfirmationText}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Dialog>
    </>
  );
}
