import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { playCue } from '@/application/workout/cues';
import { type CountdownCue, listCountdownCues } from '@/domain/workout/countdownCues';
import type { Turn } from '@/domain/workout/types';
import { useAppContext } from '@/hooks/useAppContext';
import { useSetting } from '@/hooks/useAppStore';
import { useIsForeground } from '@/hooks/useIsForeground';

import { announceText } from './announceText';
import { useWorkoutDispatch } from './useWorkoutDispatch';

/** A cue that is later than this, as after a stay in the background, is dropped. */
const MAX_CUE_DELAY_MS = 900;
/** A timer can fire a few milliseconds early, when the countdown has not yet ended. */
const TIMER_MARGIN_MS = 30;

/** Plays the cues of a running countdown, and continues automatically at its end if enabled. */
export function useCountdownCues(turn: Turn): void {
  const { t } = useTranslation();
  const context = useAppContext();
  const { clock } = context.services;
  const dispatchAction = useWorkoutDispatch();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isAutoContinueOn = useSetting('isAutoContinueOn');

  const handleCue = useEffectEvent(({ type, time }: CountdownCue) => {
    if (clock.getTime() - time > MAX_CUE_DELAY_MS) {
      return;
    }
    playCue(context, type);
    if (type === 'switchSide' || type === 'countdownEnd') {
      announceText(context, t(`roll.spoken.${type}`));
    }
    if (type === 'countdownEnd' && isAutoContinueOn && isFocused) {
      dispatchAction({ type: 'completeAutomatically', turnId: turn.id });
    }
  });

  // Timers stall in the background, so they are set again from the deadline on each return.
  useEffect(() => {
    if (!isForeground) {
      return;
    }
    const timeoutIds = listCountdownCues(turn).map(cue =>
      setTimeout(() => handleCue(cue), cue.time + TIMER_MARGIN_MS - clock.getTime()),
    );
    return () => timeoutIds.forEach(clearTimeout);
  }, [clock, isForeground, turn]);
}
