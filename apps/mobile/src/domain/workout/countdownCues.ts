import { MS_PER_SECOND } from '@/domain/time';

import type { Turn } from './types';

type CueType = 'countdownTick' | 'countdownStart' | 'switchSide' | 'countdownEnd';

export type CountdownCue = { type: CueType; time: number };

const TICK_OFFSETS_SEC = [3, 2, 1];

function listTicksBefore(time: number): CountdownCue[] {
  return TICK_OFFSETS_SEC.map(offsetSec => ({
    type: 'countdownTick',
    time: time - offsetSec * MS_PER_SECOND,
  }));
}

/** Lists the cues of a running countdown, from its lead-in to its end. */
export function listCountdownCues({ countdown, exercise, amount }: Turn): CountdownCue[] {
  if (countdown.status !== 'running') {
    return [];
  }
  const { startsAt, endsAt } = countdown;
  const sideCues: CountdownCue[] = exercise.isUnilateral
    ? [{ type: 'switchSide', time: endsAt - (amount * MS_PER_SECOND) / 2 }]
    : [];
  // A resumed countdown may already be past its midpoint or its last ticks.
  const remainingCues = [...sideCues, ...listTicksBefore(endsAt)].filter(
    cue => cue.time > startsAt,
  );
  return [
    ...listTicksBefore(startsAt),
    { type: 'countdownStart', time: startsAt },
    ...remainingCues,
    { type: 'countdownEnd', time: endsAt },
  ];
}
