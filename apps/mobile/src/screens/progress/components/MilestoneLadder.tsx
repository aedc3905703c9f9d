import { Card, ListRow, SectionHeader } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProgressOverview } from '@/application/progress/readProgress';
import { CheckCircle } from '@/components/CheckCircle';
import { type DayKey, getDayKey } from '@/domain/calendar';
import { type Milestone, MILESTONES } from '@/domain/progress/milestones';
import { formatDate } from '@/i18n/format';

type MilestoneLadderProps = {
  progress: ProgressOverview;
  today: DayKey;
};

export function MilestoneLadder({ progress, today }: MilestoneLadderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader
        title={t('progress.milestones')}
        trailingText={t('common.activeDayCount', { count: progress.activeDayCount })}
      />
      <Card padding="rows">
        <View className="absolute top-8 bottom-8 left-7.25 w-0.5 bg-inset" />
        {MILESTONES.map(milestone => (
          <MilestoneRow key={milestone} milestone={milestone} progress={progress} today={today} />
        ))}
      </Card>
    </>
  );
}

type MilestoneRowProps = MilestoneLadderProps & {
  milestone: Milestone;
};

function MilestoneRow({ milestone, progress, today }: MilestoneRowProps): ReactElement {
  const { t } = useTranslation();
  const reached = progress.reachedMilestones.find(item => item.activeDaysRequired === milestone);
  const isNext = milestone === progress.nextMilestone;

  function getSubtitle(): string | undefined {
    if (reached) {
      const date = formatDate(getDayKey(reached.reachedAt), today);
      return t('progress.milestoneReached', { date });
    }
    const count = milestone - progress.activeDayCount;
    return isNext ? t('progress.milestoneRemaining', { count }) : undefined;
  }

  return (
    <View accessible role="listitem">
      <ListRow
        title={t('common.activeDayCount', { count: milestone })}
        titleColor={reached || isNext ? 'foreground' : 'muted'}
        subtitle={getSubtitle()}
        leading={<CheckCircle isChecked={reached !== undefined} />}
      />
    </View>
  );
}
