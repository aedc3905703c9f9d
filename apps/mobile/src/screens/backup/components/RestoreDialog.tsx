import { Dialog, Notice } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { planSetMerge } from '@/application/backup/restoreBackup';
import { CountGrid } from '@/components/CountGrid';
import type { Backup } from '@/domain/backup/backupSchema';
import { getDayKey } from '@/domain/calendar';
import { MAX_USER_SET_COUNT } from '@/domain/sets/workoutSet';
import { useAppContext } from '@/hooks/useAppContext';
import { formatDay } from '@/i18n/format';

type RestoreDialogProps = {
  backup: Backup;
  onConfirm: () => void;
  onClose: () => void;
};

export function RestoreDialog({ backup, onConfirm, onClose }: RestoreDialogProps): ReactElement {
  const { t } = useTranslation();
  const { omittedNames } = planSetMerge(useAppContext(), backup);

  return (
    <Dialog
      isOpen
      onClose={onClose}
      title={t('backup.restore.confirmTitle')}
      message={t('backup.restore.confirmMessage', {
        date: formatDay(getDayKey(backup.createdAt), 'd MMMM yyyy'),
      })}
      actions={[
        { label: t('backup.restore.confirm'), onPress: onConfirm },
        { label: t('common.cancel'), onPress: onClose },
      ]}
    >
      <CountGrid
        counts={[
          { unit: 'workouts', count: backup.workouts.length },
          { unit: 'xp', count: backup.xpTotal },
          { unit: 'sets', count: backup.sets.length },
          { unit: 'trophies', count: backup.trophies.length },
        ]}
      />
      {omittedNames.length > 0 && (
        <Notice
          message={t('backup.restore.omittedSets', {
            limit: MAX_USER_SET_COUNT,
            names: omittedNames.join(', '),
          })}
        />
      )}
    </Dialog>
  );
}
