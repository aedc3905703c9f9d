import { Card, IconTile, ListRow, SegmentedControl, SwitchRow, Text } from '@pipstep/ui';
import FastForward from 'lucide-react-native/icons/fast-forward';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Speech from 'lucide-react-native/icons/speech';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DiceFilterSheet } from '@/components/DiceFilterSheet';
import type { RepScale } from '@/domain/dice/amount';
import { useAppStore } from '@/hooks/useAppStore';
import { useSettingsUpdate } from '@/hooks/useSettingsUpdate';

export function WorkoutSettings(): ReactElement {
  const { t } = useTranslation();
  const settings = useAppStore(state => state.settings);
  const updateSettings = useSettingsUpdate();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);

  return (
    <Card padding="rows">
      <View className="gap-2 px-4 pt-2.5 pb-1.5">
        <Text variant="label">{t('settings.repScale.title')}</Text>
        <SegmentedControl<RepScale>
          accessibilityLabel={t('settings.repScale.title')}
          options={[
            { value: 0.7, label: t('settings.repScale.easy') },
            { value: 1, label: t('settings.repScale.normal') },
            { value: 1.3, label: t('settings.repScale.hard') },
          ]}
          value={settings.repScale}
          onValueChange={repScale => updateSettings({ repScale })}
        />
      </View>
      <ListRow
        title={t('diceFilter.title')}
        leading={<IconTile icon={SlidersHorizontal} tone="terracotta" size="small" />}
        hasChevron
        onPress={() => setIsFilterSheetOpen(true)}
      />
      <SwitchRow
        title={t('settings.sound')}
        leading={<IconTile icon={Volume2} tone="ochre" size="small" />}
        isSelected={settings.isSoundOn}
        onSelectedChange={isSoundOn => updateSettings({ isSoundOn })}
      />
      <SwitchRow
        title={t('settings.speech')}
        leading={<IconTile icon={Speech} tone="sage" size="small" />}
        isSelected={settings.isSpeechOn}
        onSelectedChange={isSpeechOn => updateSettings({ isSpeechOn })}
      />
      <SwitchRow
        title={t('settings.autoContinue')}
        subtitle={t('settings.autoContinueHint')}
        leading={<IconTile icon={FastForward} tone="rose" size="small" />}
        isSelected={settings.isAutoContinueOn}
        onSelectedChange={isAutoContinueOn => updateSettings({ isAutoContinueOn })}
      />
      <DiceFilterSheet isOpen={isFilterSheetOpen} onClose={() => setIsFilterSheetOpen(false)} />
    </Card>
  );
}
