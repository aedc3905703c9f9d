import { catalogSets } from '@pipstep/catalog';
import { Card, IconTile, ListRow } from '@pipstep/ui';
import Dices from 'lucide-react-native/icons/dices';
import Layers from 'lucide-react-native/icons/layers';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '@/hooks/useAppStore';

export function BenefitList(): ReactElement {
  const { t } = useTranslation();
  const exercises = useAppStore(state => state.catalog.currentExercises);
  const exerciseCount = exercises.filter(exercise => exercise.premium).length;
  const setCount = catalogSets.filter(set => set.premium).length;

  return (
    <Card padding="rows" className="py-2">
      <ListRow
        title={t('paywall.exercises.title', { count: exerciseCount })}
        subtitle={t('paywall.exercises.subtitle')}
        leading={<IconTile icon={Dices} tone="terracotta" />}
      />
      <ListRow
        title={t('paywall.sets.title', { count: setCount })}
        subtitle={t('paywall.sets.subtitle')}
        leading={<IconTile icon={Layers} tone="ochre" />}
      />
      <ListRow
        title={t('paywall.packs.title')}
        subtitle={t('paywall.packs.subtitle')}
        leading={<IconTile icon={PackagePlus} tone="sage" />}
      />
    </Card>
  );
}
