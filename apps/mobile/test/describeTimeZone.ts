import { readWeek } from '@/application/history/readStatistics';
import { shiftDayKey } from '@/domain/calendar';

import { performWorkout } from './historySteps';
import { createTestContext } from './testContext';

type TimeZoneFacts = {
  januaryOffset: string;
  /** The day of a daylight saving change. */
  transitionSunday: string;
  followingMonday: string;
  offsetAfterTransition: string;
};

/** Declares the day and week tests for the time zone of the calling file's environment. */
export function describeTimeZone(name: string, facts: TimeZoneFacts): void {
  const { januaryOffset, transitionSunday, followingMonday, offsetAfterTransition } = facts;

  async function performWorkoutAt(startTime: string) {
    jest.useFakeTimers({ now: new Date(startTime) });
    const context = await createTestContext();
    return { context, workout: performWorkout(context) };
  }

  describe(name, () => {
    it('dates a workout that ends before local midnight on that day', async () => {
      const { workout } = await performWorkoutAt(`2027-01-08T23:50:00${januaryOffset}`);

      expect(workout.dayKey).toBe('2027-01-08');
    });

    it('dates a workout that crosses local midnight on the day it ends', async () => {
      const { workout } = await performWorkoutAt(`2027-01-08T23:59:30${januaryOffset}`);

      expect(workout.dayKey).toBe('2027-01-09');
    });

    it('steps over a daylight saving change by one calendar day', () => {
      expect(shiftDayKey(transitionSunday, 1)).toBe(followingMonday);
      expect(shiftDayKey(followingMonday, -1)).toBe(transitionSunday);
    });

    it('charts the last hour of a transition day on Sunday', async () => {
      const { context } = await performWorkoutAt(
        `${transitionSunday}T23:30${offsetAfterTransition}`,
      );

      const { days } = readWeek(context, transitionSunday);

      expect(days.map(day => day.minutes)).toEqual([0, 0, 0, 0, 0, 0, 1]);
    });

    it('charts the first hour after a transition day in the next week', async () => {
      const { context } = await performWorkoutAt(
        `${followingMonday}T00:30${offsetAfterTransition}`,
      );

      const { days } = readWeek(context, followingMonday);

      expect(days.map(day => day.minutes)).toEqual([1, 0, 0, 0, 0, 0, 0]);
    });
  });
}
