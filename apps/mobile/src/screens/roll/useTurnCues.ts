import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { playCue } from '@/application/workout/cues';
import type { Turn } from '@/domain/workout/types';
import { useAppContext } from '@/hooks/useAppContext';

import { announceText } from './announceText';

/** Plays the dice while they roll, and announces the result when they land. */
export function useTurnCues({ exercise, amount }: Turn, isRolling: boolean): void {
  const { t } = useTranslation();
  const context = useAppContext();

  const announceResult = useEffectEvent(() => {
    announceText(
      context,
      t(`roll.spoken.${exercise.kind}`, { name: exercise.name, count: amount }),
    );
  });

  useEffect(() => {
    if (isRolling) {
      playCue(context, 'roll');
    } else {
      announceResult();
    }
  }, [context, isRolling]);
}
