import { mergeClasses, PressableScale, Text } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TrophyMedal } from '@/components/TrophyMedal';
import { hasVisibleProgress, type TrophyStatus } from '@/domain/progress/trophies';
import { useLayoutSize } from '@/hooks/useLayoutSize';

type TrophyTileProps = {
  trophy: TrophyStatus;
  onPress: () => void;
};

export function TrophyTile({ trophy, onPress }: TrophyTileProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayoutSize();
  const isLocked = trophy.unlockedAt === null;
  const title = t(`trophies.${trophy.id}.title`);

  return (
    <PressableScale
      aria-label={`${title}, ${t(isLocked ? 'progress.trophyLocked' : 'progress.trophyEarned')}`}
      onPress={onPress}
      className={mergeClasses('items-center px-0.5', isLargeText ? 'w-1/2' : 'w-1/3')}
    >
      <TrophyMedal trophyId={trophy.id} size={70} isLocked={isLocked} />
      <Text
        variant="captionStrong"
        color={isLocked ? 'muted' : 'foreground'}
        maxFontSizeMultiplier={1.75}
        className="pt-0.5 text-center"
      >
        {title}
      </Text>
      {isLocked && hasVisibleProgress(trophy) && (
        <Text variant="caption" color="muted" className="text-center">
          {t('progress.trophyProgress', trophy)}
        </Text>
      )}
    </PressableScale>
  );
}
