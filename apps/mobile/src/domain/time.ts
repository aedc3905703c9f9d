export const MS_PER_SECOND = 1000;
export const SECONDS_PER_MINUTE = 60;
export const MS_PER_MINUTE = SECONDS_PER_MINUTE * MS_PER_SECOND;

/** Returns whole minutes, rounded down. Any positive duration is at least 1 minute. */
export function convertToMinutes(durationSec: number): number {
  return durationSec > 0 ? Math.max(1, Math.floor(durationSec / SECONDS_PER_MINUTE)) : 0;
}
