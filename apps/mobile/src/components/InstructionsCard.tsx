import type { Exercise } from '@pipstep/catalog';
import { Card, IconTile, Text } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_APPEARANCE } from './appearance';

type InstructionsCardProps = {
  exercise: Exercise;
  isCompact?: boolean;
};

/** The text-only card that replaces a demo which is not cached and cannot be downloaded. */
export function InstructionsCard({ exercise, isCompact }: InstructionsCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card className="grow items-center justify-center gap-3 rounded-main px-6">
      {!isCompact && <IconTile {...CATEGORY_APPEARANCE[exercise.category]} size="large" />}
      <Text variant={isCompact ? 'label' : 'title'} className="text-center">
        {exercise.instructions}
      </Text>
      <Text variant="caption" color="muted" className="text-center">
        {t('roll.demoUnavailable')}
      </Text>
    </Card>
  );
}
