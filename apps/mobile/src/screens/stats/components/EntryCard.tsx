import { Card, Die, ListRow } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entry } from '@/domain/workout/types';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { formatAmount } from '@/i18n/format';

type EntryCardProps = {
  entry: Entry;
};

export function EntryCard({ entry }: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayoutSize();
  const amount = formatAmount(entry.kind, entry.amount);

  return (
    <Card
      accessible
      aria-label={t('stats.workout.entry', { name: entry.exerciseName, roll: entry.roll, amount })}
      padding="none"
    >
      <ListRow
        size="large"
        title={entry.exerciseName}
        subtitle={t(`common.category.${entry.category}`)}
        value={amount}
        isValueStacked={isLargeText}
        leading={<Die pipCount={entry.roll} size={42} />}
      />
    </Card>
  );
}
