import { Card, mergeClasses, Text, TONE_FILL_CLASSES } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORY_APPEARANCE } from '@/components/appearance';
import { ArchetypeBadge } from '@/components/ArchetypeBadge';
import {
  ARCHETYPE_BY_CATEGORY,
  ARCHETYPE_WINDOW_DAYS,
  type UnlockedArchetype,
} from '@/domain/progress/archetype';
import type { CategoryShare } from '@/domain/progress/categoryShares';

type ArchetypeCardProps = {
  archetype: UnlockedArchetype;
  shares: CategoryShare[];
};

export function ArchetypeCard({ archetype, shares }: ArchetypeCardProps): ReactElement {
  const { t } = useTranslation();
  const earnedShares = shares.filter(share => share.percent > 0);
  const ownShare = earnedShares.find(share => ARCHETYPE_BY_CATEGORY[share.category] === archetype);

  return (
    <Card accessible className="gap-3">
      <View className="flex-row items-center gap-3.5">
        <ArchetypeBadge archetype={archetype} size={84} />
        <View className="flex-1">
          <Text variant="overline" color="muted">
            {t('progress.archetypeTitle')}
          </Text>
          <Text variant="title">{t(`progress.archetype.${archetype}.name`)}</Text>
          <Text color="muted">{t(`progress.archetype.${archetype}.motto`)}</Text>
        </View>
      </View>
      {ownShare && (
        <View className="h-2 flex-row gap-0.5">
          {earnedShares.map(({ category, percent }) => (
            <View
              key={category}
              className={mergeClasses(
                'rounded-full',
                TONE_FILL_CLASSES[CATEGORY_APPEARANCE[category].tone],
              )}
              style={{ flex: percent }}
            />
          ))}
        </View>
      )}
      <Text variant="caption" color="muted">
        {ownShare
          ? t('progress.archetypeShare', {
              category: t(`common.category.${ownShare.category}`),
              percent: ownShare.percent,
              dayCount: ARCHETYPE_WINDOW_DAYS,
            })
          : t('progress.archetypeKept')}
      </Text>
    </Card>
  );
}
