import { Card, IconButton, Text } from '@pipstep/ui';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { readWeek } from '@/application/history/readStatistics';
import { type DayKey, DAYS_PER_WEEK, shiftDayKey } from '@/domain/calendar';
import { useHistoryQuery } from '@/hooks/useHistoryQuery';
import { formatDayRange, joinDetails } from '@/i18n/format';

import { WeekChart } from './WeekChart';

type WeekCardProps = {
  today: DayKey;
};

export function WeekCard({ today }: WeekCardProps): ReactElement {
  const { t } = useTranslation();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const week = useHistoryQuery(readWeek, shiftDayKey(today, -weeksAgo * DAYS_PER_WEEK));

  return (
    <Card className="gap-3 p-4.5">
      <View className="flex-row items-center gap-2">
        <View accessible aria-live="polite" className="flex-1">
          <Text variant="heading">
            {weeksAgo === 0 ? t('stats.thisWeek') : t('stats.weeksAgo', { count: weeksAgo })}
          </Text>
          <Text variant="caption" color="muted">
            {joinDetails(
              t('common.minutes', { count: week.totalMinutes }),
              formatDayRange(week.range, today),
            )}
          </Text>
        </View>
        <IconButton
          icon={ChevronLeft}
          variant="inset"
          accessibilityLabel={t('stats.earlierWeek')}
          isDisabled={!week.hasEarlierWorkouts}
          onPress={() => setWeeksAgo(weeksAgo + 1)}
        />
        <IconButton
          icon={ChevronRight}
          variant="inset"
          accessibilityLabel={t('stats.laterWeek')}
          isDisabled={weeksAgo === 0}
          onPress={() => setWeeksAgo(weeksAgo - 1)}
        />
      </View>
      <WeekChart days={week.days} today={today} />
    </Card>
  );
}
