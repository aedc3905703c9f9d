import { type Clip, STANDING } from '../authoring';
import { buildClip } from '../testing/buildClip';
import { findStructureErrors } from './structure';

describe('findStructureErrors', () => {
  it('accepts a well-formed clip', () => {
    expect(findStructureErrors(buildClip([STANDING]))).toEqual([]);
  });

  it.each<[string, Partial<Clip>, string]>([
    ['no keyframes', { keyframes: [] }, 'keyframe times'],
    ['a keyframe at duration', { duration: 1 }, 'keyframe times'],
    ['a thumbnailTime after the end', { thumbnailTime: 5 }, 'thumbnailTime'],
    ['a camera behind the wall', { wall: { side: 'front', distance: 1 } }, 'camera.azimuth'],
    [
      'a limit without a reason',
      { limits: { hover: { limit: 9, reason: '' } } },
      'limits.hover.reason',
    ],
  ])('rejects %s', (_description, overrides, expected) => {
    const errors = findStructureErrors(buildClip([STANDING, STANDING], overrides));

    expect(errors).toEqual([expect.stringContaining(expected)]);
  });
});
