import { Card } from '@pipstep/ui';
import type { ReactElement } from 'react';

import type { Totals } from '@/application/history/readStatistics';
import { CountGrid } from '@/components/CountGrid';

type TotalsCardProps = {
  totals: Totals;
};

export function TotalsCard({ totals }: TotalsCardProps): ReactElement {
  return (
    <Card className="p-4.5">
      <CountGrid
        counts={[
          { unit: 'reps', count: totals.totalReps },
          { unit: 'minutes', count: totals.totalMinutes },
          { unit: 'workouts', count: totals.workoutCount },
          { unit: 'activeDays', count: totals.activeDayCount },
        ]}
      />
    </Card>
  );
}
