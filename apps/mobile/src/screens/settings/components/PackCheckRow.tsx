import { IconTile, ListRow, Notice } from '@pipstep/ui';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { checkForPacks, type PackCheckResult } from '@/application/packs/checkForPacks';
import { OfflineNotice } from '@/components/OfflineNotice';
import { useAsyncOperation } from '@/hooks/useAsyncOperation';

export function PackCheckRow(): ReactElement {
  const { t } = useTranslation();
  const packCheck = useAsyncOperation(checkForPacks);

  return (
    <>
      <ListRow
        title={t('settings.packs.check')}
        leading={<IconTile icon={PackagePlus} tone="sage" size="small" />}
        isLoading={packCheck.isPending}
        onPress={packCheck.mutate}
      />
      {(packCheck.isSuccess || packCheck.isError) && (
        <View className="px-3 pb-1">
          <PackCheckNotice result={packCheck.data} />
        </View>
      )}
    </>
  );
}

type PackCheckNoticeProps = {
  /** Undefined when the downloaded packs could not be stored. */
  result: PackCheckResult | undefined;
};

function PackCheckNotice({ result }: PackCheckNoticeProps): ReactElement {
  const { t } = useTranslation();

  if (!result) {
    return <Notice variant="error" message={t('common.saveFailed')} />;
  }
  if (result.status === 'offline') {
    return <OfflineNotice />;
  }
  const messages = [
    ...result.newPackNames.map(name => t('settings.packs.added', { name })),
    ...result.updatedPackNames.map(name => t('settings.packs.updated', { name })),
  ];
  const message = messages.length > 0 ? messages.join('\n') : t('settings.packs.upToDate');
  return <Notice variant="success" message={message} />;
}
