import { type ColorToken, Text, useColor } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { DayMinutes } from '@/application/history/readStatistics';
import type { DayKey } from '@/domain/calendar';
import { formatDay } from '@/i18n/format';

const BAR_WIDTH = 34;
const BAR_RADIUS = 9;
const MAX_BAR_HEIGHT = 80;
const MIN_BAR_HEIGHT = 10;
const EMPTY_BAR_HEIGHT = 4;
/** The tallest bar stands for at least this, so a week of short workouts is not exaggerated. */
const MIN_SCALE_MINUTES = 5;

type WeekChartProps = {
  days: DayMinutes[];
  today: DayKey;
};

export function WeekChart({ days, today }: WeekChartProps): ReactElement {
  const { t } = useTranslation();
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map(day => day.minutes));
  const dayDescriptions = days.map(
    day => `${formatDay(day.dayKey, 'EEEE')} ${t('common.minutes', { count: day.minutes })}`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('stats.chartLabel', { days: dayDescriptions.join(', ') })}
      className="min-h-31 flex-row items-end justify-between"
    >
      {days.map(({ dayKey, minutes }) => (
        <View key={dayKey} className="items-center gap-1">
          {minutes > 0 ? (
            <>
              <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
                {minutes}
              </Text>
              <Bar
                height={Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * minutes) / scaleMinutes)}
                color={dayKey === today ? 'brand' : 'foreground'}
              />
            </>
          ) : (
            <Bar height={EMPTY_BAR_HEIGHT} color="inset" />
          )}
          <Text
            variant={dayKey === today ? 'captionStrong' : 'caption'}
            color={dayKey === today ? 'accent-text' : 'muted'}
          >
            {formatDay(dayKey, 'EEEEE')}
          </Text>
        </View>
      ))}
    </View>
  );
}

type BarProps = {
  height: number;
  color: ColorToken;
};

function Bar({ height, color }: BarProps): ReactElement {
  const fill = useColor(color);

  return (
    <Svg width={BAR_WIDTH} height={height}>
      <Rect width={BAR_WIDTH} height={height} rx={Math.min(BAR_RADIUS, height / 2)} fill={fill} />
    </Svg>
  );
}
