import { Screen, Text } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '@/hooks/useClockValue';
import { formatDay } from '@/i18n/format';

import { DiceCard } from './components/DiceCard';
import { HomeTiles } from './components/HomeTiles';
import { LevelCard } from './components/LevelCard';
import { NewPacksCard } from './components/NewPacksCard';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <Screen>
      <View>
        <Text variant="caption" color="muted">
          {formatDay(today, 'EEEE d MMMM')}
        </Text>
        <Text role="heading" variant="display">
          {t('home.title')}
        </Text>
      </View>
      <DiceCard />
      <NewPacksCard />
      <LevelCard today={today} />
      <HomeTiles />
    </Screen>
  );
}
