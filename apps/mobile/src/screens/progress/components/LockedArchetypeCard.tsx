import { Card, mergeClasses, Text } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArchetypeBadge } from '@/components/ArchetypeBadge';
import { ARCHETYPE_BY_CATEGORY, ARCHETYPE_UNLOCK_LEVEL } from '@/domain/progress/archetype';
import { useLayoutSize } from '@/hooks/useLayoutSize';

export function LockedArchetypeCard(): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayoutSize();

  return (
    <Card accessible className="gap-3">
      <View>
        <Text variant="overline" color="muted">
          {t('progress.archetypeTitle')}
        </Text>
        <Text variant="heading">
          {t('home.archetypeLocked', { level: ARCHETYPE_UNLOCK_LEVEL })}
        </Text>
        <Text variant="caption" color="muted">
          {t('progress.archetypeLockedMessage')}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-around gap-y-3">
        {Object.values(ARCHETYPE_BY_CATEGORY).map(archetype => (
          <View
            key={archetype}
            className={mergeClasses('items-center gap-1', isLargeText ? 'min-w-1/2' : 'min-w-16')}
          >
            <ArchetypeBadge archetype={archetype} size={58} />
            <Text variant="caption" color="muted">
              {t(`progress.archetype.${archetype}.name`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
