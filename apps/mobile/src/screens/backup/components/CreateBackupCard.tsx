import { Button, Notice } from '@pipstep/ui';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { shareBackup } from '@/application/backup/createBackup';

import { useBlockingOperation } from '../useBlockingOperation';
import { TaskCard } from './TaskCard';

export function CreateBackupCard(): ReactElement {
  const { t } = useTranslation();
  const sharing = useBlockingOperation(shareBackup);

  return (
    <TaskCard
      icon={Archive}
      tone="ochre"
      title={t('backup.create.title')}
      message={t('backup.create.message')}
    >
      {sharing.isError && <Notice variant="error" message={t('backup.create.failed')} />}
      <Button
        label={t('backup.create.action')}
        isLoading={sharing.isPending}
        onPress={sharing.mutate}
      />
    </TaskCard>
  );
}
