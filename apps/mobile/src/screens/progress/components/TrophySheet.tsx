import { Card, ProgressBar, Sheet, Tag, Text } from '@pipstep/ui';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TrophyMedal } from '@/components/TrophyMedal';
import { type DayKey, getDayKey } from '@/domain/calendar';
import { hasVisibleProgress, type TrophyStatus } from '@/domain/progress/trophies';
import { formatDate } from '@/i18n/format';

type TrophySheetProps = {
  /** Null closes the sheet. */
  trophy: TrophyStatus | null;
  today: DayKey;
  onClose: () => void;
};

export function TrophySheet({ trophy, today, onClose }: TrophySheetProps): ReactElement {
  const { t } = useTranslation();
  const title = trophy ? t(`trophies.${trophy.id}.title`) : '';

  return (
    <Sheet isOpen={trophy !== null} onClose={onClose} title={title}>
      {trophy && (
        <Card className="items-center gap-4 p-6">
          <TrophyMedal trophyId={trophy.id} size={128} isLocked={trophy.unlockedAt === null} />
          <Text variant="heading" className="text-center">
            {t(`trophies.${trophy.id}.${trophy.unlockedAt === null ? 'rule' : 'earned'}`)}
          </Text>
          <TrophyState trophy={trophy} today={today} />
        </Card>
      )}
    </Sheet>
  );
}

type TrophyStateProps = {
  trophy: TrophyStatus;
  today: DayKey;
};

function TrophyState({ trophy, today }: TrophyStateProps): ReactElement {
  const { t } = useTranslation();

  if (trophy.unlockedAt !== null) {
    const date = formatDate(getDayKey(trophy.unlockedAt), today);
    return <Tag tone="sage" icon={Check} label={t('progress.trophyEarnedOn', { date })} />;
  }
  if (!hasVisibleProgress(trophy)) {
    return <Tag label={t('progress.trophyLocked')} />;
  }
  return (
    <View className="gap-2 self-stretch">
      <ProgressBar value={trophy.value / trophy.target} accessibilityLabel={t('progress.title')} />
      <Text color="muted" className="text-center">
        {t('progress.trophyProgress', trophy)}
      </Text>
    </View>
  );
}
