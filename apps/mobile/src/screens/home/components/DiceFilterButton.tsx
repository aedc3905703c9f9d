import { Button } from '@pipstep/ui';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiceFilterSheet } from '@/components/DiceFilterSheet';
import { applyDiceFilter } from '@/domain/dice/diceFilter';
import { useAppStore, useSetting } from '@/hooks/useAppStore';
import { joinDetails } from '@/i18n/format';

export function DiceFilterButton(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const diceFilter = useSetting('diceFilter');
  const playableExercises = useAppStore(state => state.catalog.playableExercises);

  const count = applyDiceFilter(playableExercises, diceFilter).length;
  const [firstRestriction, secondRestriction] = diceFilter.restrictions;
  const filterName =
    firstRestriction && !secondRestriction
      ? t(`diceFilter.shortRestriction.${firstRestriction}`)
      : t('diceFilter.custom');
  const label =
    count === playableExercises.length
      ? t('diceFilter.allMoves', { count })
      : joinDetails(filterName, t('diceFilter.moveCount', { count }));

  return (
    <>
      <Button
        variant="onMain"
        size="small"
        icon={SlidersHorizontal}
        label={label}
        accessibilityLabel={`${t('diceFilter.title')}: ${label}`}
        onPress={() => setIsSheetOpen(true)}
        className="mb-4 max-w-11/12 self-center"
      />
      <DiceFilterSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
