import { TIMED_AMOUNT_STEP_SEC } from '@/domain/dice/amount';
import { MS_PER_SECOND } from '@/domain/time';

import type { Turn } from './types';

export const LEAD_IN_MS = 3000;
/** The lead-in of a countdown that "Continue automatically" starts. */
export const AUTO_START_LEAD_IN_MS = 10_000;

export type CountdownPhase = 'ready' | 'leadIn' | 'running' | 'paused' | 'ended';

export function getRemainingMs({ countdown, amount }: Turn, now: number): number {
  switch (countdown.status) {
    case 'ready':
      return amount * MS_PER_SECOND;
    case 'paused':
      return countdown.remainingMs;
    case 'running':
      return Math.max(0, countdown.endsAt - Math.max(now, countdown.startsAt));
  }
}

export function getRemainingLeadInMs({ countdown }: Turn, now: number): number {
  return countdown.status === 'running' ? Math.max(0, countdown.startsAt - now) : 0;
}

function getElapsedMs(turn: Turn, now: number): number {
  return turn.amount * MS_PER_SECOND - getRemainingMs(turn, now);
}

export function getCountdownPhase({ countdown }: Turn, now: number): CountdownPhase {
  if (countdown.status !== 'running') {
    return countdown.status;
  }
  if (now < countdown.startsAt) {
    return 'leadIn';
  }
  return now < countdown.endsAt ? 'running' : 'ended';
}

/** Starts or resumes the countdown after a lead-in. */
export function startCountdown(turn: Turn, now: number, leadInMs: number): Turn {
  if (turn.exercise.kind !== 'timed' || turn.countdown.status === 'running') {
    return turn;
  }
  const startsAt = now + leadInMs;
  const endsAt = startsAt + getRemainingMs(turn, now);
  return { ...turn, countdown: { status: 'running', startsAt, endsAt } };
}

export function pauseCountdown(turn: Turn, now: number): Turn {
  if (getCountdownPhase(turn, now) === 'ended') {
    return turn;
  }
  if (getElapsedMs(turn, now) === 0) {
    return { ...turn, countdown: { status: 'ready' } };
  }
  return { ...turn, countdown: { status: 'paused', remainingMs: getRemainingMs(turn, now) } };
}

/** Returns what Done logs: the full amount, or the elapsed part of an unfinished countdown. */
export function getLoggedAmount(turn: Turn, now: number): number {
  const elapsedSec = getElapsedMs(turn, now) / MS_PER_SECOND;
  if (elapsedSec === 0) {
    return turn.amount;
  }
  return Math.max(1, Math.floor(elapsedSec / TIMED_AMOUNT_STEP_SEC)) * TIMED_AMOUNT_STEP_SEC;
}
