import { Button } from '@pipstep/ui';
import { useNavigation } from '@react-navigation/native';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function PaywallButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      icon={LockOpen}
      label={t('common.unlockWithPremium')}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
