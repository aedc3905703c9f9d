/** A milestone is identified by the number of active days that it requires. */
export const MILESTONES = [1, 5, 10, 25, 50, 100, 200, 365] as const;

export type Milestone = (typeof MILESTONES)[number];

export type ReachedMilestone = { activeDaysRequired: Milestone; reachedAt: number };

function listUnreachedMilestones(reachedMilestones: ReachedMilestone[]): Milestone[] {
  return MILESTONES.filter(
    milestone => !reachedMilestones.some(reached => reached.activeDaysRequired === milestone),
  );
}

export function findNewMilestones(
  activeDayCount: number,
  reachedMilestones: ReachedMilestone[],
): Milestone[] {
  return listUnreachedMilestones(reachedMilestones).filter(
    milestone => milestone <= activeDayCount,
  );
}

/** Returns null when every milestone is reached. */
export function findNextMilestone(reachedMilestones: ReachedMilestone[]): Milestone | null {
  return listUnreachedMilestones(reachedMilestones)[0] ?? null;
}
