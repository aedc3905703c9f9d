import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

/** A local calendar date as YYYY-MM-DD. Keys sort in chronological order. */
export type DayKey = string;

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export type TimeOfDay = { hour: number; minute: number };

/** Both ends are inclusive. */
export type DayRange = { firstDay: DayKey; lastDay: DayKey };

export const DAYS_PER_WEEK = 7;

export function getDayKey(time: number | Date): DayKey {
  return formatISO(time, { representation: 'date' });
}

export function shiftDayKey(dayKey: DayKey, dayCount: number): DayKey {
  return getDayKey(addDays(parseISO(dayKey), dayCount));
}

export function countDaysBetween(earlierDay: DayKey, laterDay: DayKey): number {
  return differenceInCalendarDays(parseISO(laterDay), parseISO(earlierDay));
}

export function getWeekRange(dayKey: DayKey, firstWeekday: Weekday): DayRange {
  const firstDay = getDayKey(startOfWeek(parseISO(dayKey), { weekStartsOn: firstWeekday }));
  return { firstDay, lastDay: shiftDayKey(firstDay, DAYS_PER_WEEK - 1) };
}
