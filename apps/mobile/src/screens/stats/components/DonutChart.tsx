import { useColor } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { CATEGORY_APPEARANCE } from '@/components/appearance';
import type { CategoryShare } from '@/domain/progress/categoryShares';
import { sumBy } from '@/domain/sum';

const SIZE = 84;
const STROKE_WIDTH = 16;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP_LENGTH = 3;

type DonutChartProps = {
  shares: CategoryShare[];
};

/** Decorative: the legend beside it is the text equivalent. */
export function DonutChart({ shares }: DonutChartProps): ReactElement {
  const visibleShares = shares.filter(share => share.percent > 0);

  return (
    <View aria-hidden className="-rotate-90">
      <Svg width={SIZE} height={SIZE}>
        {visibleShares.map((share, index) => (
          <Arc
            key={share.category}
            {...share}
            startPercent={sumBy(visibleShares.slice(0, index), ({ percent }) => percent)}
          />
        ))}
      </Svg>
    </View>
  );
}

type ArcProps = CategoryShare & {
  startPercent: number;
};

function Arc({ category, percent, startPercent }: ArcProps): ReactElement {
  const color = useColor(CATEGORY_APPEARANCE[category].tone);
  const gapLength = percent < 100 ? GAP_LENGTH : 0;
  const length = Math.max(1, (CIRCUMFERENCE * percent) / 100 - gapLength);

  return (
    <Circle
      cx={SIZE / 2}
      cy={SIZE / 2}
      r={RADIUS}
      fill="none"
      stroke={color}
      strokeWidth={STROKE_WIDTH}
      strokeDasharray={[length, CIRCUMFERENCE - length]}
      strokeDashoffset={CIRCUMFERENCE * (1 - startPercent / 100)}
    />
  );
}
