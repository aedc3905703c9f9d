import { Button, Notice } from '@pipstep/ui';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pickBackup, restoreBackup } from '@/application/backup/restoreBackup';
import type { Backup } from '@/domain/backup/backupSchema';
import { type BackupError, MAX_BACKUP_MEGABYTES } from '@/domain/backup/parseBackup';
import { useAsyncOperation } from '@/hooks/useAsyncOperation';

import { useBlockingOperation } from '../useBlockingOperation';
import { RestoreDialog } from './RestoreDialog';
import { TaskCard } from './TaskCard';

export function RestoreBackupCard(): ReactElement {
  const { t } = useTranslation();
  const selection = useAsyncOperation(pickBackup);
  const restore = useBlockingOperation(restoreBackup);
  const parseResult = selection.data;

  function describeError(error: BackupError): string {
    return error.status === 'invalidField'
      ? t('backup.error.invalidField', { fieldPath: error.fieldPath })
      : t(`backup.error.${error.status}`, { megabytes: MAX_BACKUP_MEGABYTES });
  }

  function handlePick(): void {
    restore.reset();
    selection.mutate();
  }

  function handleConfirm(backup: Backup): void {
    selection.reset();
    restore.mutate(backup);
  }

  return (
    <TaskCard
      icon={ArchiveRestore}
      tone="sage"
      title={t('backup.restore.title')}
      message={t('backup.restore.message')}
    >
      {parseResult && parseResult.status !== 'valid' && (
        <Notice variant="error" message={describeError(parseResult)} />
      )}
      {selection.isError && <Notice variant="error" message={t('backup.error.unreadable')} />}
      {restore.isError && <Notice variant="error" message={t('backup.error.failed')} />}
      {restore.isSuccess && <Notice variant="success" message={t('backup.restore.finished')} />}
      <Button
        variant="inset"
        label={t(restore.isPending ? 'backup.restore.running' : 'backup.restore.action')}
        isLoading={selection.isPending || restore.isPending}
        onPress={handlePick}
      />
      {parseResult?.status === 'valid' && (
        <RestoreDialog
          backup={parseResult.backup}
          onConfirm={() => handleConfirm(parseResult.backup)}
          onClose={selection.reset}
        />
      )}
    </TaskCard>
  );
}
