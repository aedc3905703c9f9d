import { EmptyState, Screen, SectionHeader } from '@pipstep/ui';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { readTotals } from '@/application/history/readStatistics';
import { BackHeader } from '@/components/BackHeader';
import { useToday } from '@/hooks/useClockValue';
import { useHistoryQuery } from '@/hooks/useHistoryQuery';
import { useRollNavigation } from '@/hooks/useRollNavigation';

import { CategorySplitCard } from './components/CategorySplitCard';
import { TotalsCard } from './components/TotalsCard';
import { WeekCard } from './components/WeekCard';
import { WorkoutCard } from './components/WorkoutCard';
import { useWorkoutPages } from './useWorkoutPages';

const INITIAL_CARD_COUNT = 4;

export function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const totals = useHistoryQuery(readTotals, undefined);
  const { workouts, loadNextPage } = useWorkoutPages();
  const { openNewWorkout } = useRollNavigation();
  const header = <BackHeader title={t('stats.title')} />;

  if (totals.workoutCount === 0) {
    return (
      <Screen header={header}>
        <TotalsCard totals={totals} />
        <EmptyState
          icon={ChartColumn}
          title={t('stats.empty.title')}
          message={t('stats.empty.message')}
          action={{
            label: t('stats.empty.action'),
            onPress: () => openNewWorkout({ mode: 'single' }),
          }}
          className="grow justify-center"
        />
      </Screen>
    );
  }
  return (
    <Screen mode="list" header={header}>
      {scrollProps => (
        <FlatList
          {...scrollProps}
          data={workouts}
          initialNumToRender={INITIAL_CARD_COUNT}
          onEndReached={loadNextPage}
          renderItem={({ item }) => <WorkoutCard workout={item} today={today} />}
          ListHeaderComponent={
            <View className="gap-3">
              <TotalsCard totals={totals} />
              <WeekCard today={today} />
              <CategorySplitCard shares={totals.categoryShares} />
              <SectionHeader title={t('stats.recentWorkouts')} />
            </View>
          }
        />
      )}
    </Screen>
  );
}
