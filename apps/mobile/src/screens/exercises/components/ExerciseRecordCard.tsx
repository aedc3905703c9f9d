import type { Exercise } from '@pipstep/catalog';
import { Card, Text } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { readExerciseRecord } from '@/application/history/readStatistics';
import { FigureCard } from '@/components/Figure';
import { useHistoryQuery } from '@/hooks/useHistoryQuery';
import { formatNumber } from '@/i18n/format';

type ExerciseRecordCardProps = {
  exercise: Exercise;
};

export function ExerciseRecordCard({ exercise }: ExerciseRecordCardProps): ReactElement {
  const { t } = useTranslation();
  const { entryCount, totalAmount, bestAmount } = useHistoryQuery(readExerciseRecord, exercise);

  if (entryCount === 0) {
    return (
      <Card>
        <Text color="muted" className="text-center">
          {t('exercises.detail.noRecord')}
        </Text>
      </Card>
    );
  }
  return (
    <FigureCard
      figures={[
        { value: formatNumber(totalAmount), label: t(`exercises.detail.total.${exercise.kind}`) },
        { value: formatNumber(bestAmount), label: t('exercises.detail.best') },
        {
          value: formatNumber(entryCount),
          label: t('exercises.detail.times', { count: entryCount }),
        },
      ]}
    />
  );
}
