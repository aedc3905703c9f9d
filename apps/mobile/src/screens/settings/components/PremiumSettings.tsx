import { Card, IconTile, ListRow, Notice } from '@pipstep/ui';
import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { restorePremium } from '@/application/premium/purchases';
import { PurchaseNotice } from '@/components/PurchaseNotice';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncOperation } from '@/hooks/useAsyncOperation';

export function PremiumSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useAppStore(state => state.catalog.isPremium);
  const restore = useAsyncOperation(restorePremium);

  return (
    <>
      <Card padding="rows">
        <ListRow
          title={t('paywall.productName')}
          subtitle={t(isPremium ? 'settings.premium.owned' : 'settings.premium.notOwned')}
          leading={<IconTile icon={Sparkles} tone="ochre" size="small" />}
          hasChevron
          onPress={() => navigation.navigate('Paywall')}
        />
        <ListRow
          title={t('settings.premium.restore')}
          leading={<IconTile icon={RotateCcw} tone="sage" size="small" />}
          isLoading={restore.isPending}
          onPress={restore.mutate}
        />
      </Card>
      {restore.data === 'success' && <Notice variant="success" message={t('paywall.owned')} />}
      <PurchaseNotice status={restore.isError ? 'failed' : restore.data} />
    </>
  );
}
