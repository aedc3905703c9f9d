import { Dialog } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

type DeleteDialogProps = {
  isOpen: boolean;
  title: string;
  message: string;
  onClose: () => void;
  onDelete: () => void;
};

export function DeleteDialog({ onDelete, ...dialogProps }: DeleteDialogProps): ReactElement {
  const { t } = useTranslation();

  function handleDelete(): void {
    dialogProps.onClose();
    onDelete();
  }

  return (
    <Dialog
      {...dialogProps}
      actions={[
        { label: t('common.delete'), variant: 'danger', onPress: handleDelete },
        { label: t('common.cancel'), onPress: dialogProps.onClose },
      ]}
    />
  );
}
