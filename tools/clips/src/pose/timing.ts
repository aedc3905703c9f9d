import type { Clip } from './types';

export const FRAMES_PER_SECOND = 30;

/** Times of frames 0 to N − 1. Frame N equals frame 0, so the clip loops without a repeat. */
export function listFrameTimes({ duration }: Clip): number[] {
  const frameCount = Math.round(duration * FRAMES_PER_SECOND);
  return Array.from({ length: frameCount }, (_, index) => (index * duration) / frameCount);
}

export function listKeyTimes({ keyframes }: Clip): number[] {
  return keyframes.map(({ time }) => time);
}

/** Key times without those that repeat an earlier pose. */
export function listDistinctKeyTimes(clip: Clip): number[] {
  const poses = clip.keyframes.map(({ pose }) => JSON.stringify(pose));
  return listKeyTimes(clip).filter((_, index) => poses.indexOf(poses[index]) === index);
}
