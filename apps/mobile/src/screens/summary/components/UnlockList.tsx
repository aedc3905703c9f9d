import { Card, DURATION_MS, IconTile, ListRow } from '@pipstep/ui';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArchetypeBadge } from '@/components/ArchetypeBadge';
import { FadeInView } from '@/components/FadeInView';
import { TrophyMedal } from '@/components/TrophyMedal';
import type { WorkoutRewards } from '@/domain/workout/workoutSummary';

const EMBLEM_SIZE = 56;

type UnlockListProps = {
  rewards: WorkoutRewards;
};

export function UnlockList({ rewards }: UnlockListProps): ReactElement[] {
  const { t } = useTranslation();
  const newArchetypes = rewards.newArchetype ? [rewards.newArchetype] : [];

  const unlocks = [
    ...newArchetypes.map(archetype => ({
      leading: <ArchetypeBadge archetype={archetype} size={EMBLEM_SIZE} />,
      overline: t('summary.archetype'),
      title: t(`progress.archetype.${archetype}.name`),
      subtitle: t(`progress.archetype.${archetype}.motto`),
    })),
    ...rewards.newMilestones.map(milestone => ({
      leading: <IconTile icon={Flag} tone="sage" size="large" />,
      overline: t('summary.milestone'),
      title: t('common.activeDayCount', { count: milestone }),
      subtitle: t('summary.milestoneMessage'),
    })),
    ...rewards.newTrophyIds.map(trophyId => ({
      leading: <TrophyMedal trophyId={trophyId} size={EMBLEM_SIZE} />,
      overline: t('summary.trophy'),
      title: t(`trophies.${trophyId}.title`),
      subtitle: t(`trophies.${trophyId}.earned`),
    })),
  ];

  return unlocks.map((unlock, index) => (
    <FadeInView key={unlock.title} delayMs={DURATION_MS.slow + index * DURATION_MS.medium}>
      <Card accessible padding="rows">
        <ListRow size="large" {...unlock} />
      </Card>
    </FadeInView>
  ));
}
