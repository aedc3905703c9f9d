import { Card, Icon, ProgressBar, Tag, Text } from '@pipstep/ui';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { readProgressOverview } from '@/application/progress/readProgress';
import { ARCHETYPE_APPEARANCE } from '@/components/appearance';
import { Figure } from '@/components/Figure';
import type { DayKey } from '@/domain/calendar';
import { ARCHETYPE_UNLOCK_LEVEL } from '@/domain/progress/archetype';
import { useHistoryQuery } from '@/hooks/useHistoryQuery';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { formatNumber } from '@/i18n/format';

type LevelCardProps = {
  today: DayKey;
};

export function LevelCard({ today }: LevelCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useLayoutSize();
  const { levelProgress, archetype, activeDayCount, weekActiveDayCount, nextMilestone } =
    useHistoryQuery(readProgressOverview, today);

  return (
    <Card
      accessibilityHint={t('home.openProgress')}
      onPress={() => navigation.navigate('Progress')}
      className="gap-2.5"
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="heading">{t('common.level', levelProgress)}</Text>
        {archetype === 'none' ? (
          <Tag icon={Shield} label={t('home.archetypeLocked', { level: ARCHETYPE_UNLOCK_LEVEL })} />
        ) : (
          <Tag
            {...ARCHETYPE_APPEARANCE[archetype]}
            label={t(`progress.archetype.${archetype}.name`)}
          />
        )}
        <Text variant="caption" color="muted" className={isLargeText ? 'w-full' : 'ml-auto'}>
          {t('home.levelXp', levelProgress)}
        </Text>
      </View>
      <ProgressBar
        value={levelProgress.earnedXp / levelProgress.requiredXp}
        accessibilityLabel={t('common.levelProgress')}
      />
      <View className="flex-row items-center">
        <View className="flex-1 flex-row flex-wrap gap-x-5 gap-y-2">
          <Figure
            value={formatNumber(weekActiveDayCount)}
            label={t('home.weekDays', { count: weekActiveDayCount })}
          />
          <Figure
            value={formatNumber(activeDayCount)}
            suffix={nextMilestone ? ` / ${nextMilestone}` : undefined}
            label={t(nextMilestone ? 'home.nextMilestone' : 'home.allMilestones')}
          />
        </View>
        <Icon icon={ChevronRight} color="muted" />
      </View>
    </Card>
  );
}
