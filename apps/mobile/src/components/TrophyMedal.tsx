import type { ReactElement } from 'react';

import type { TrophyId } from '@/domain/progress/trophies';

import { Emblem } from './Emblem';
import { TROPHY_APPEARANCE } from './trophyAppearance';

type TrophyMedalProps = {
  trophyId: TrophyId;
  size: number;
  isLocked?: boolean;
};

export function TrophyMedal({ trophyId, size, isLocked }: TrophyMedalProps): ReactElement {
  return <Emblem {...TROPHY_APPEARANCE[trophyId]} shape="circle" size={size} isLocked={isLocked} />;
}
