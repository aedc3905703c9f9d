const XP_PER_LEVEL_STEP = 100;

export type LevelProgress = {
  level: number;
  /** XP earned since the start of `level`. */
  earnedXp: number;
  /** XP from the start of `level` to the start of the next one. */
  requiredXp: number;
};

function getLevelStartXp(level: number): number {
  return (XP_PER_LEVEL_STEP * level * (level - 1)) / 2;
}

/** The inverse of `getLevelStartXp`, rounded down. */
export function getLevel(xpTotal: number): number {
  return Math.floor((1 + Math.sqrt(1 + (8 * xpTotal) / XP_PER_LEVEL_STEP)) / 2);
}

export function getLevelProgress(xpTotal: number): LevelProgress {
  const level = getLevel(xpTotal);
  return {
    level,
    earnedXp: xpTotal - getLevelStartXp(level),
    requiredXp: XP_PER_LEVEL_STEP * level,
  };
}
