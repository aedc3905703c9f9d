import type { Exercise, ExerciseKind } from '@pipstep/catalog';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import {
  countDaysBetween,
  type DayKey,
  type DayRange,
  DAYS_PER_WEEK,
  type TimeOfDay,
} from '@/domain/calendar';
import type { AmountRange } from '@/domain/dice/amount';
import { SECONDS_PER_MINUTE } from '@/domain/time';
import type { WorkoutMode } from '@/domain/workout/types';

import { i18n } from './i18n';

export function formatNumber(value: number): string {
  return i18n.t('common.number', { value });
}

/** Formats as m:ss. Minutes continue past 59. */
export function formatClock(totalSec: number): string {
  const seconds = String(totalSec % SECONDS_PER_MINUTE).padStart(2, '0');
  return `${Math.floor(totalSec / SECONDS_PER_MINUTE)}:${seconds}`;
}

export function formatAmount(kind: ExerciseKind, amount: number): string {
  return i18n.t(`common.amount.${kind}`, { count: amount });
}

export function formatAmountRange(kind: ExerciseKind, range: AmountRange): string {
  return range.minimum === range.maximum
    ? formatAmount(kind, range.minimum)
    : i18n.t(`common.amountRange.${kind}`, range);
}

/** Joins the facts of one line, as in "7 exercises · 6 min". */
export function joinDetails(...details: string[]): string {
  return details.join(' · ');
}

export function formatExerciseDetails({ category, difficulty }: Exercise): string {
  return joinDetails(
    i18n.t(`common.category.${category}`),
    i18n.t(`common.difficulty.${difficulty}`),
  );
}

export function formatWorkoutName(mode: WorkoutMode, setName?: string | null): string {
  return setName ?? i18n.t(`common.mode.${mode}`);
}

export function formatDay(dayKey: DayKey, pattern: string): string {
  return format(parseISO(dayKey), pattern);
}

function haveSameYear(firstDay: DayKey, secondDay: DayKey): boolean {
  return parseISO(firstDay).getFullYear() === parseISO(secondDay).getFullYear();
}

/** Includes the year unless it is the year of `today`. */
export function formatDate(dayKey: DayKey, today: DayKey): string {
  return formatDay(dayKey, haveSameYear(dayKey, today) ? 'd MMMM' : 'd MMM yyyy');
}

export function formatRelativeDay(dayKey: DayKey, today: DayKey): string {
  const dayCount = countDaysBetween(dayKey, today);
  if (dayCount === 0) {
    return i18n.t('common.today');
  }
  if (dayCount === 1) {
    return i18n.t('common.yesterday');
  }
  const isInLastWeek = dayCount > 0 && dayCount < DAYS_PER_WEEK;
  return isInLastWeek ? formatDay(dayKey, 'EEEE') : formatDate(dayKey, today);
}

export function formatDayRange({ firstDay, lastDay }: DayRange, today: DayKey): string {
  const end = formatDay(lastDay, haveSameYear(lastDay, today) ? 'd MMM' : 'd MMM yyyy');
  return parseISO(firstDay).getMonth() === parseISO(lastDay).getMonth()
    ? `${formatDay(firstDay, 'd')}–${end}`
    : `${formatDay(firstDay, 'd MMM')} – ${end}`;
}

export function formatTime(time: number | Date, uses24HourClock: boolean): string {
  return format(time, uses24HourClock ? 'HH:mm' : 'h:mm a');
}

export function formatTimeOfDay({ hour, minute }: TimeOfDay, uses24HourClock: boolean): string {
  return formatTime(new Date(2000, 0, 1, hour, minute), uses24HourClock);
}
