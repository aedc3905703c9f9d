import { Notice } from '@pipstep/ui';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function OfflineNotice(): ReactElement {
  const { t } = useTranslation();
  return <Notice variant="error" icon={WifiOff} message={t('common.offline')} />;
}
