import type { TimeOfDay } from '@/domain/calendar';

/** Uses a fixed day, because a daylight saving change could remove `time` from the current day. */
export function createPickerDate(time: TimeOfDay): Date {
  return new Date(2026, 0, 15, time.hour, time.minute);
}

export function getTimeOfDay(date: Date): TimeOfDay {
  return { hour: date.getHours(), minute: date.getMinutes() };
}
