import { Card, mergeClasses, Text, TONE_FILL_CLASSES } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORY_APPEARANCE } from '@/components/appearance';
import type { CategoryShare } from '@/domain/progress/categoryShares';

import { DonutChart } from './DonutChart';

type CategorySplitCardProps = {
  shares: CategoryShare[];
};

export function CategorySplitCard({ shares }: CategorySplitCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card className="flex-row flex-wrap items-center justify-center gap-3.5 px-4 py-4.5">
      <DonutChart shares={shares} />
      <View className="max-w-full grow gap-1.5">
        {shares.map(({ category, percent }) => (
          <View key={category} accessible className="flex-row items-center gap-2">
            <View
              className={mergeClasses(
                'size-2.5 rounded-sm',
                TONE_FILL_CLASSES[CATEGORY_APPEARANCE[category].tone],
              )}
            />
            <Text className="shrink grow">{t(`common.category.${category}`)}</Text>
            <Text variant="label">{t('common.percent', { value: percent })}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
