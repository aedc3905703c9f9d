import { Screen } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/BackHeader';

import { CreateBackupCard } from './components/CreateBackupCard';
import { RestoreBackupCard } from './components/RestoreBackupCard';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen header={<BackHeader title={t('backup.title')} />}>
      <CreateBackupCard />
      <RestoreBackupCard />
    </Screen>
  );
}
