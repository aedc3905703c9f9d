import { Card, ProgressBar, Text } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLevelProgress } from '@/domain/progress/level';
import { FINISH_BONUS_XP } from '@/domain/progress/xp';
import type { WorkoutRewards } from '@/domain/workout/workoutSummary';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { XpCounter } from './XpCounter';

type XpCardProps = {
  rewards: WorkoutRewards;
  hasFinishBonus: boolean;
};

export function XpCard({ rewards, hasFinishBonus }: XpCardProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayoutSize();
  const previousProgress = getLevelProgress(rewards.previousXpTotal);
  const { level, earnedXp, requiredXp } = getLevelProgress(rewards.xpTotal);
  const isLevelUp = level > previousProgress.level;

  return (
    <Card variant="main" className="gap-3">
      <View className="flex-row flex-wrap items-end justify-between gap-x-3">
        <View>
          <Text variant="overline" color={isLevelUp ? 'main-accent' : 'main-muted'}>
            {isLevelUp
              ? t('summary.levelUp')
              : t('summary.remainingXp', { count: requiredXp - earnedXp })}
          </Text>
          <Text variant="display" color="main-foreground">
            {t('common.level', { level })}
          </Text>
        </View>
        <View className={isLargeText ? 'w-full' : 'ml-auto max-w-full items-end pb-1'}>
          <XpCounter xp={rewards.xpTotal - rewards.previousXpTotal} />
          {hasFinishBonus && (
            <Text variant="caption" color="main-muted">
              {t('summary.bonus', { count: FINISH_BONUS_XP })}
            </Text>
          )}
        </View>
      </View>
      <ProgressBar
        variant="main"
        startValue={isLevelUp ? 0 : previousProgress.earnedXp / requiredXp}
        value={earnedXp / requiredXp}
        accessibilityLabel={t('common.levelProgress')}
      />
    </Card>
  );
}
