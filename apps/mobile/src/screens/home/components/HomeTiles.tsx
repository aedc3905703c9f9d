import { Card, IconTile, ListRow } from '@pipstep/ui';
import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Appearance, MODE_APPEARANCE } from '@/components/appearance';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useRollNavigation } from '@/hooks/useRollNavigation';

type Tile = Appearance & { title: string; onPress: () => void };

export function HomeTiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openNewWorkout } = useRollNavigation();
  const { isShortScreen, isLargeText } = useLayoutSize();

  const tiles: Tile[] = [
    {
      ...MODE_APPEARANCE.endless,
      title: t('common.mode.endless'),
      onPress: () => openNewWorkout({ mode: 'endless' }),
    },
    { ...MODE_APPEARANCE.set, title: t('sets.title'), onPress: () => navigation.navigate('Sets') },
    {
      icon: ChartColumn,
      tone: 'ochre',
      title: t('stats.title'),
      onPress: () => navigation.navigate('Stats'),
    },
    {
      icon: Settings2,
      tone: 'sage',
      title: t('settings.title'),
      onPress: () => navigation.navigate('Settings'),
    },
  ];

  return (
    <View className="flex-row flex-wrap gap-3">
      {tiles.map(({ title, onPress, ...appearance }) => (
        <Card
          key={title}
          padding="none"
          onPress={onPress}
          className={isLargeText ? 'w-full' : 'grow basis-2/5'}
        >
          <ListRow
            size={isShortScreen ? 'medium' : 'large'}
            title={title}
            leading={<IconTile {...appearance} size={isShortScreen ? 'small' : 'medium'} />}
            className="pr-1 pl-3"
          />
        </Card>
      ))}
    </View>
  );
}
