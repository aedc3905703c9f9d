import { DIFFICULTIES } from '@pipstep/catalog';
import { Button, Card, IconTile, ListRow, SectionHeader, Sheet, SwitchRow } from '@pipstep/ui';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  applyDiceFilter,
  type DiceFilter,
  type Restriction,
  RESTRICTIONS,
} from '@/domain/dice/diceFilter';
import { toggleItem } from '@/domain/toggleItem';
import { useAppStore, useSetting } from '@/hooks/useAppStore';
import { useSettingsUpdate } from '@/hooks/useSettingsUpdate';
import { formatNumber } from '@/i18n/format';

import type { Appearance } from './appearance';
import { ChipGroup } from './ChipGroup';

const RESTRICTION_APPEARANCE: Record<Restriction, Appearance> = {
  noJumping: { icon: VolumeX, tone: 'rose' },
  standingOnly: { icon: PersonStanding, tone: 'sage' },
  noKneeLoad: { icon: Footprints, tone: 'ochre' },
  noWristLoad: { icon: Hand, tone: 'terracotta' },
};

type DiceFilterSheetProps = {
  isOpen: boolean;
  onClose: () => void;
};

export function DiceFilterSheet({ isOpen, onClose }: DiceFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The sheet hides, with its unsaved changes, while Hidden exercises covers its screen.
  const isFocused = useIsFocused();
  const updateSettings = useSettingsUpdate();
  const playableExercises = useAppStore(state => state.catalog.playableExercises);
  const [changes, setChanges] = useState<Partial<DiceFilter>>({});
  const diceFilter = { ...useSetting('diceFilter'), ...changes };
  const { restrictions, difficulties, hiddenExerciseIds } = diceFilter;
  const exerciseCount = applyDiceFilter(playableExercises, diceFilter).length;

  function handleClose(): void {
    setChanges({});
    onClose();
  }

  function handleSave(): void {
    updateSettings({ diceFilter });
    handleClose();
  }

  return (
    <Sheet
      isOpen={isOpen && isFocused}
      onClose={handleClose}
      title={t('diceFilter.title')}
      footer={
        <Button
          label={t('diceFilter.save', { count: exerciseCount })}
          isDisabled={exerciseCount === 0}
          onPress={handleSave}
        />
      }
    >
      <Card padding="rows">
        {RESTRICTIONS.map(restriction => (
          <SwitchRow
            key={restriction}
            title={t(`diceFilter.restriction.${restriction}`)}
            leading={<IconTile {...RESTRICTION_APPEARANCE[restriction]} size="small" />}
            isSelected={restrictions.includes(restriction)}
            onSelectedChange={() =>
              setChanges({ ...changes, restrictions: toggleItem(restrictions, restriction) })
            }
          />
        ))}
      </Card>
      <SectionHeader title={t('diceFilter.difficulty')} />
      <View className="flex-row flex-wrap gap-2">
        <ChipGroup
          values={DIFFICULTIES}
          selectedValues={difficulties}
          getLabel={difficulty => t(`common.difficulty.${difficulty}`)}
          onChange={values => setChanges({ ...changes, difficulties: values })}
          chipClassName="grow justify-center px-2.5"
        />
      </View>
      <Card padding="rows" onPress={() => navigation.navigate('HiddenExercises')}>
        <ListRow
          title={t('diceFilter.hidden.title')}
          value={formatNumber(hiddenExerciseIds.length)}
          leading={<IconTile icon={EyeOff} tone="ochre" size="small" />}
          hasChevron
        />
      </Card>
    </Sheet>
  );
}
