import { sql } from 'drizzle-orm';

import type { Archetype } from '@/domain/progress/archetype';
import type { ReachedMilestone } from '@/domain/progress/milestones';
import type { UnlockedTrophy } from '@/domain/progress/trophies';

import type { Database } from './database';
import { milestones, profile, trophies } from './schema/progressTables';

export type Profile = { xpTotal: number; archetype: Archetype; premium: boolean };

const PROFILE_ID = 1;
const INITIAL_PROFILE: Profile = { xpTotal: 0, archetype: 'none', premium: false };

export function getProfile(database: Database): Profile {
  const { xpTotal, archetype, premium } = profile;
  return database.select({ xpTotal, archetype, premium }).from(profile).get() ?? INITIAL_PROFILE;
}

export function updateProfile(database: Database, changes: Partial<Profile>): void {
  database
    .insert(profile)
    .values({ id: PROFILE_ID, ...INITIAL_PROFILE, ...changes })
    .onConflictDoUpdate({ target: profile.id, set: changes })
    .run();
}

export function listUnlockedTrophies(database: Database): UnlockedTrophy[] {
  return database.select().from(trophies).orderBy(trophies.id).all();
}

/** A trophy that is already unlocked keeps the earlier of the two times. */
export function saveTrophy(database: Database, trophy: UnlockedTrophy): void {
  database
    .insert(trophies)
    .values(trophy)
    .onConflictDoUpdate({
      target: trophies.id,
      set: { unlockedAt: sql`min(${trophies.unlockedAt}, ${trophy.unlockedAt})` },
    })
    .run();
}

export function listReachedMilestones(database: Database): ReachedMilestone[] {
  return database.select().from(milestones).orderBy(milestones.activeDaysRequired).all();
}

/** A milestone that is already reached keeps the earlier of the two times. */
export function saveMilestone(database: Database, milestone: ReachedMilestone): void {
  database
    .insert(milestones)
    .values(milestone)
    .onConflictDoUpdate({
      target: milestones.activeDaysRequired,
      set: { reachedAt: sql`min(${milestones.reachedAt}, ${milestone.reachedAt})` },
    })
    .run();
}
