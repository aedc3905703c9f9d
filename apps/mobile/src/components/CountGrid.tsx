import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '@/i18n/format';

import { Figure } from './Figure';

type CountUnit = 'reps' | 'minutes' | 'workouts' | 'activeDays' | 'xp' | 'sets' | 'trophies';

type CountGridProps = {
  counts: { unit: CountUnit; count: number }[];
};

/** Figures in two columns, or in one when they are too wide. */
export function CountGrid({ counts }: CountGridProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap gap-y-3.5">
      {counts.map(({ unit, count }) => (
        <Figure
          key={unit}
          value={formatNumber(count)}
          label={t(`common.unit.${unit}`, { count })}
          className="min-w-1/2 pr-3"
        />
      ))}
    </View>
  );
}
