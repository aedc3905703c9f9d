import { listFrameTimes } from '../pose/timing';
import type { Clip } from '../pose/types';
import { areSkeletonsEqual, type Skeleton } from '../rig/skeleton';
import { createFrameRenderer } from './frameRenderer';
import type { Quality } from './quality';
import { sampleFigurePoints, type Scene } from './scene';
import { createStage } from './stage';

/** Renders every frame. Frames with equal poses share one image, which is rendered once. */
export function renderFrames(clip: Clip, scene: Scene, quality: Quality): Uint8ClampedArray[] {
  const renderFrame = createFrameRenderer(scene, clip.camera, quality);
  const renderedFrames: { skeleton: Skeleton; image: Uint8ClampedArray }[] = [];
  return listFrameTimes(clip).map(time => {
    const skeleton = scene.animation(time);
    const match = renderedFrames.find(frame => areSkeletonsEqual(frame.skeleton, skeleton));
    if (match) {
      return match.image;
    }
    const image = renderFrame(skeleton);
    renderedFrames.push({ skeleton, image });
    return image;
  });
}

/** Renders the still, with the stage and the camera fitted to its pose alone. */
export function renderThumbnail(clip: Clip, scene: Scene, quality: Quality): Uint8ClampedArray {
  const skeleton = scene.animation(clip.thumbnailTime);
  const figurePoints = sampleFigurePoints(skeleton, scene.appearance);
  const stage = createStage(figurePoints, clip.wall);
  return createFrameRenderer({ ...scene, stage, figurePoints }, clip.camera, quality)(skeleton);
}
