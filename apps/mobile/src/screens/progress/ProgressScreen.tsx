import { Screen } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { readProgressDetails } from '@/application/progress/readProgress';
import { BackHeader } from '@/components/BackHeader';
import { useToday } from '@/hooks/useClockValue';
import { useHistoryQuery } from '@/hooks/useHistoryQuery';

import { ArchetypeCard } from './components/ArchetypeCard';
import { LevelRingCard } from './components/LevelRingCard';
import { LockedArchetypeCard } from './components/LockedArchetypeCard';
import { MilestoneLadder } from './components/MilestoneLadder';
import { TrophyGrid } from './components/TrophyGrid';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const progress = useHistoryQuery(readProgressDetails, today);

  return (
    <Screen header={<BackHeader title={t('progress.title')} />}>
      <LevelRingCard levelProgress={progress.levelProgress} xpTotal={progress.xpTotal} />
      {progress.archetype === 'none' ? (
        <LockedArchetypeCard />
      ) : (
        <ArchetypeCard archetype={progress.archetype} shares={progress.recentShares} />
      )}
      <TrophyGrid trophies={progress.trophies} today={today} />
      <MilestoneLadder progress={progress} today={today} />
    </Screen>
  );
}
