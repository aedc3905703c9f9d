import { Button, Card, SectionHeader } from '@pipstep/ui';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DayKey } from '@/domain/calendar';
import { selectFeaturedTrophies, type TrophyStatus } from '@/domain/progress/trophies';

import { TrophySheet } from './TrophySheet';
import { TrophyTile } from './TrophyTile';

type TrophyGridProps = {
  trophies: TrophyStatus[];
  today: DayKey;
};

export function TrophyGrid({ trophies, today }: TrophyGridProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [openTrophy, setOpenTrophy] = useState<TrophyStatus | null>(null);
  const unlockedCount = trophies.filter(trophy => trophy.unlockedAt !== null).length;
  const visibleTrophies = isExpanded ? trophies : selectFeaturedTrophies(trophies);

  return (
    <>
      <SectionHeader
        title={t('progress.trophies')}
        trailingText={t('progress.trophyCount', { count: unlockedCount, total: trophies.length })}
      />
      <Card className="px-2">
        <View className="flex-row flex-wrap gap-y-3.5">
          {visibleTrophies.map(trophy => (
            <TrophyTile key={trophy.id} trophy={trophy} onPress={() => setOpenTrophy(trophy)} />
          ))}
        </View>
        <Button
          variant="inset"
          size="small"
          label={
            isExpanded
              ? t('progress.showFewerTrophies')
              : t('progress.showAllTrophies', { count: trophies.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
          className="mx-2 mt-3.5"
        />
        <TrophySheet trophy={openTrophy} today={today} onClose={() => setOpenTrophy(null)} />
      </Card>
    </>
  );
}
