import { Notice } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PurchaseStatus } from '@/application/premium/purchases';

import { OfflineNotice } from './OfflineNotice';

type PurchaseNoticeProps = {
  status: PurchaseStatus | undefined;
};

/** Shows nothing for a success or a cancellation. */
export function PurchaseNotice({ status }: PurchaseNoticeProps): ReactElement | null {
  const { t } = useTranslation();

  if (!status || status === 'success' || status === 'cancelled') {
    return null;
  }
  if (status === 'offline') {
    return <OfflineNotice />;
  }
  return (
    <Notice
      variant={status === 'pending' || status === 'nothingToRestore' ? 'info' : 'error'}
      message={t(`paywall.status.${status}`)}
    />
  );
}
