import { Button, Notice, Screen, useToast } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/BackHeader';
import { PurchaseNotice } from '@/components/PurchaseNotice';
import { useAppStore } from '@/hooks/useAppStore';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { RootScreenProps } from '@/navigation/routes';

import { BenefitList } from './components/BenefitList';
import { PremiumCard } from './components/PremiumCard';
import { usePaywall } from './usePaywall';

export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { isShortScreen } = useLayoutSize();
  const isPremium = useAppStore(state => state.catalog.isPremium);
  const { displayPrice, isLoadingProduct, pendingRequest, status, reloadProduct, sendRequest } =
    usePaywall(() => {
      navigation.goBack();
      showToast({ message: t('paywall.owned'), placement: 'bottom' });
    });

  const ownedFooter = (
    <>
      <Notice variant="success" message={t('paywall.owned')} />
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    </>
  );
  const purchaseFooter = (
    <>
      <PurchaseNotice status={status} />
      {displayPrice || isLoadingProduct || status === 'unavailable' ? (
        <Button
          label={displayPrice ? t('paywall.buyFor', { price: displayPrice }) : t('paywall.buy')}
          isLoading={isLoadingProduct || pendingRequest === 'buy'}
          isDisabled={pendingRequest === 'restore' || status === 'unavailable'}
          onPress={() => sendRequest('buy')}
        />
      ) : (
        <Button label={t('common.retry')} onPress={reloadProduct} />
      )}
      <Button
        variant="secondary"
        size={isShortScreen ? 'small' : 'medium'}
        label={t('paywall.restore')}
        isLoading={pendingRequest === 'restore'}
        isDisabled={pendingRequest === 'buy'}
        onPress={() => sendRequest('restore')}
      />
    </>
  );

  return (
    <Screen
      header={<BackHeader variant="close" />}
      footer={isPremium ? ownedFooter : purchaseFooter}
    >
      <PremiumCard title={t(isPremium ? 'paywall.ownedTitle' : 'paywall.title')} />
      <BenefitList />
    </Screen>
  );
}
