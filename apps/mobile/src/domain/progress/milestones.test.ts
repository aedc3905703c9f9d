import { findNewMilestones, findNextMilestone, MILESTONES } from './milestones';

it('finds each unreached milestone up to the active day count', () => {
  expect(findNewMilestones(10, [{ activeDaysRequired: 1, reachedAt: 0 }])).toEqual([5, 10]);
});

it('selects the first unreached milestone as the next one', () => {
  expect(findNextMilestone([{ activeDaysRequired: 1, reachedAt: 0 }])).toBe(5);
});

it('has no next milestone after 365 days', () => {
  const reached = MILESTONES.map(activeDaysRequired => ({ activeDaysRequired, reachedAt: 0 }));

  expect(findNextMilestone(reached)).toBeNull();
});
