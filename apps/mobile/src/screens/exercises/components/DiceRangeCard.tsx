import type { Exercise } from '@pipstep/catalog';
import { Card, Die, SectionHeader, Text } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateAmount, getAmountRange } from '@/domain/dice/amount';
import { ROLLS } from '@/domain/dice/roll';
import { useSetting } from '@/hooks/useAppStore';
import { formatAmount, formatAmountRange } from '@/i18n/format';

type DiceRangeCardProps = {
  exercise: Exercise;
};

export function DiceRangeCard({ exercise }: DiceRangeCardProps): ReactElement {
  const { t } = useTranslation();
  const repScale = useSetting('repScale');
  const outcomes = ROLLS.map(roll => ({ roll, amount: calculateAmount(exercise, roll, repScale) }));

  return (
    <>
      <SectionHeader
        title={t('exercises.detail.diceRange')}
        trailingText={formatAmountRange(exercise.kind, getAmountRange(exercise, repScale))}
      />
      <Card className="gap-2 py-3">
        <View className="flex-row">
          {outcomes.map(({ roll, amount }) => (
            <View
              key={roll}
              accessible
              aria-label={t('exercises.detail.rollAmount', {
                roll,
                amount: formatAmount(exercise.kind, amount),
              })}
              className="flex-1 items-center gap-1"
            >
              <Die pipCount={roll} size={32} />
              <Text variant="label">{amount}</Text>
            </View>
          ))}
        </View>
        {exercise.isUnilateral && (
          <Text variant="caption" color="muted" className="text-center">
            {t('exercises.detail.bothSides')}
          </Text>
        )}
      </Card>
    </>
  );
}
