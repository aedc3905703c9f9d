import { Card, Text } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';

type FigureData = { value: string; label: string };

type FigureProps = FigureData & {
  /** Smaller text directly after `value`. */
  suffix?: string;
  className?: string;
};

/** A large number above its unit, read as one phrase by screen readers. */
export function Figure({ value, label, suffix = '', className }: FigureProps): ReactElement {
  return (
    <View accessible aria-label={`${value}${suffix} ${label}`} className={className}>
      <Text variant="figure">
        {value}
        <Text variant="label" color="muted">
          {suffix}
        </Text>
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

type FigureCardProps = {
  figures: FigureData[];
};

export function FigureCard({ figures }: FigureCardProps): ReactElement {
  // Four figures in large text would otherwise wrap as three and one.
  const hasTwoColumns = useLayoutSize().isLargeText && figures.length === 4;

  return (
    <Card className="flex-row flex-wrap justify-around gap-x-4 gap-y-3">
      {figures.map(figure => (
        <Figure
          key={figure.label}
          {...figure}
          className={hasTwoColumns ? 'min-w-2/5 items-center' : 'items-center'}
        />
      ))}
    </Card>
  );
}
