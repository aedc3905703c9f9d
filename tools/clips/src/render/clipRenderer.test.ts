import { ARMS_OVERHEAD, STANDING } from '../authoring';
import { createAppearance } from '../body/appearance';
import { buildClip } from '../testing/buildClip';
import { renderFrames } from './clipRenderer';
import { PREVIEW_QUALITY } from './quality';
import { createScene } from './scene';

const IMAGE_SIZE = 96;
const BACKGROUND = [0xf1, 0xef, 0xec];

function readPixel(image: Uint8ClampedArray, column: number, row: number) {
  const offset = 3 * (row * IMAGE_SIZE + column);
  return [...image.subarray(offset, offset + 3)];
}

describe('renderFrames', () => {
  const keyframes = [
    { time: 0, pose: STANDING },
    { time: 0.1, pose: { ...STANDING, arms: ARMS_OVERHEAD } },
  ];
  const clip = buildClip([], { duration: 0.2, keyframes, camera: { azimuth: 0, elevation: 10 } });
  const scene = createScene(clip, createAppearance('arm-raise', 'mobilityYoga'));
  const frames = renderFrames(clip, scene, {
    ...PREVIEW_QUALITY,
    imageSize: IMAGE_SIZE,
    meshCellSize: 0.025,
  });

  it('reuses the frames of a time-symmetric movement', () => {
    expect(frames.map(frame => frames.indexOf(frame))).toEqual([0, 1, 2, 3, 2, 1]);
  });

  it('draws the top in the green of its category', () => {
    const [red, green, blue] = readPixel(frames[0], IMAGE_SIZE / 2, 40);

    expect(green).toBeGreaterThan(Math.max(red, blue) + 20);
  });

  it('keeps raised hands below the top edge', () => {
    const topRow = Array.from({ length: IMAGE_SIZE }, (_, column) =>
      readPixel(frames[3], column, 0),
    );

    expect(topRow).toEqual(Array(IMAGE_SIZE).fill(BACKGROUND));
  });
});
