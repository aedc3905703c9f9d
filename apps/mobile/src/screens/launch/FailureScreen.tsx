import { EmptyState, Screen } from '@pipstep/ui';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const ICONS = { databaseFailure: DatabaseZap, renderFailure: TriangleAlert };

type FailureScreenProps = {
  failure: keyof typeof ICONS;
  onRetry: () => void;
};

export function FailureScreen({ failure, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon={ICONS[failure]}
        title={t(`launch.${failure}.title`)}
        message={t(`launch.${failure}.message`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
        className="my-auto"
      />
    </Screen>
  );
}
