import { listFrameTimes, listKeyTimes } from '../pose/timing';
import type { Clip, HairStyle } from '../pose/types';
import { createAnimation } from '../rig/animation';
import { areSkeletonsEqual } from '../rig/skeleton';
import { CHECKS, type Violation } from './checks';
import { measureMotion } from './motionChecks';
import { measureHover, measurePose } from './poseChecks';
import { createSnapshot, type Snapshot } from './snapshot';

type TimedMeasurement = Omit<Violation, 'limit'>;

interface ValidationOptions {
  hairStyle: HairStyle;
  /** Checks only the keyframes, which leaves out sliding and bone rotation. */
  keyPosesOnly?: boolean;
}

function isAirborne({ airborneIntervals = [] }: Clip, time: number): boolean {
  return airborneIntervals.some(({ start, end }) => start <= time && time <= end);
}

function createSnapshots(clip: Clip, times: number[], hairStyle: HairStyle): Snapshot[] {
  const snapshots: Snapshot[] = [];
  for (const skeleton of times.map(createAnimation(clip))) {
    const match = snapshots.find(snapshot => areSkeletonsEqual(snapshot.skeleton, skeleton));
    snapshots.push({ ...(match ?? createSnapshot(skeleton, hairStyle, clip.wall)), skeleton });
  }
  return snapshots;
}

function measureSnapshots(clip: Clip, times: number[], snapshots: Snapshot[]): TimedMeasurement[] {
  return snapshots.flatMap((snapshot, index) => {
    const time = times[index];
    const hover = isAirborne(clip, time) ? [] : [measureHover(snapshot)];
    return [...measurePose(snapshot), ...hover].map(measurement => ({ ...measurement, time }));
  });
}

function measureKeyPoses(clip: Clip, hairStyle: HairStyle): TimedMeasurement[] {
  const times = listKeyTimes(clip);
  return measureSnapshots(clip, times, createSnapshots(clip, times, hairStyle));
}

/** The step from the last frame to the first counts too, so a jump at the loop seam is found. */
function measureFrames(clip: Clip, hairStyle: HairStyle): TimedMeasurement[] {
  const times = listFrameTimes(clip);
  const snapshots = createSnapshots(clip, times, hairStyle);
  const steps = snapshots.flatMap((snapshot, index) => {
    const next = snapshots[(index + 1) % snapshots.length];
    return measureMotion(snapshot, next).map(measurement => ({
      ...measurement,
      time: times[index],
    }));
  });
  return [...measureSnapshots(clip, times, snapshots), ...steps];
}

/** Returns the worst violation of each check by each part. */
export function validateClip(
  clip: Clip,
  { hairStyle, keyPosesOnly = false }: ValidationOptions,
): Violation[] {
  const measurements = [
    ...measureKeyPoses(clip, hairStyle),
    ...(keyPosesOnly ? [] : measureFrames(clip, hairStyle)),
  ];
  const violations = new Map<string, Violation>();
  for (const measurement of measurements) {
    const { check, part, value } = measurement;
    const { limit } = clip.limits?.[check] ?? CHECKS[check];
    const key = `${check} ${part}`;
    if (value > (violations.get(key)?.value ?? limit)) {
      violations.set(key, { ...measurement, limit });
    }
  }
  return [...violations.values()];
}
