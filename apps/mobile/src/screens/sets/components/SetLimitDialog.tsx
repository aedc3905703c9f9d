import { Dialog } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_USER_SET_COUNT } from '@/domain/sets/workoutSet';

type SetLimitDialogProps = {
  isOpen: boolean;
  onClose: () => void;
};

export function SetLimitDialog({ isOpen, onClose }: SetLimitDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Dialog
      isOpen={isOpen}
      onClose={onClose}
      title={t('sets.limit.title', { count: MAX_USER_SET_COUNT })}
      message={t('sets.limit.message', { count: MAX_USER_SET_COUNT })}
      actions={[{ label: t('common.gotIt'), onPress: onClose }]}
    />
  );
}
