import { Card, ProgressRing, Text } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LevelProgress } from '@/domain/progress/level';

type LevelRingCardProps = {
  levelProgress: LevelProgress;
  xpTotal: number;
};

export function LevelRingCard({ levelProgress, xpTotal }: LevelRingCardProps): ReactElement {
  const { t } = useTranslation();
  const { level, earnedXp, requiredXp } = levelProgress;

  return (
    <Card variant="main" className="flex-row items-center gap-4.5">
      <ProgressRing
        variant="main"
        startValue={0}
        value={earnedXp / requiredXp}
        accessibilityLabel={t('common.levelProgress')}
      >
        <Text variant="figure" color="main-foreground" maxFontSizeMultiplier={1.1}>
          {level}
        </Text>
      </ProgressRing>
      <View accessible className="flex-1 gap-0.5">
        <Text variant="title" color="main-foreground">
          {t('common.level', { level })}
        </Text>
        <Text color="main-muted">
          {t('progress.remainingXp', { count: requiredXp - earnedXp, level: level + 1 })}
        </Text>
        {xpTotal > 0 && (
          <Text variant="captionStrong" color="main-accent">
            {t('progress.totalXp', { count: xpTotal })}
          </Text>
        )}
      </View>
    </Card>
  );
}
