import type { Clip } from '../pose/types';

/** Repeats a short cycle inside one clip, because a player can pause briefly each time it loops. */
export function repeatCycle(cycleCount: number, cycle: Clip): Clip {
  const offsets = Array.from({ length: cycleCount }, (_, index) => index * cycle.duration);
  const { keyframes, airborneIntervals = [] } = cycle;
  return {
    ...cycle,
    duration: cycleCount * cycle.duration,
    keyframes: offsets.flatMap(offset =>
      keyframes.map(({ time, pose }) => ({ time: time + offset, pose })),
    ),
    airborneIntervals: offsets.flatMap(offset =>
      airborneIntervals.map(({ start, end }) => ({ start: start + offset, end: end + offset })),
    ),
  };
}
