import { Body } from '../body/body';
import { createPalette } from '../body/materials';
import { extractSmoothMesh } from '../mesh/smoothMesh';
import { extractMesh } from '../mesh/surfaceNets';
import type { CameraAngles } from '../pose/types';
import type { Skeleton } from '../rig/skeleton';
import { Backdrop } from './backdrop';
import { createCamera } from './camera';
import { FigureLayer } from './figureLayer';
import { createLights } from './lights';
import type { Quality } from './quality';
import type { Scene } from './scene';
import { VertexLighting } from './shading';
import { ShadowMap } from './shadowMap';
import { ShadowReceiver } from './shadowReceiver';
import { listStageCorners } from './stage';

/** Renders a skeleton to a square RGB image. */
export type FrameRenderer = (skeleton: Skeleton) => Uint8ClampedArray;

export function createFrameRenderer(
  scene: Scene,
  angles: CameraAngles,
  quality: Quality,
): FrameRenderer {
  const { stage, appearance, figurePoints } = scene;
  const camera = createCamera(angles, figurePoints, listStageCorners(stage));
  const lights = createLights(angles, quality, stage.wall?.normal);
  const backdrop = new Backdrop(stage, camera, quality);
  const palette = createPalette(appearance);

  return skeleton => {
    const body = new Body(skeleton, appearance.hairStyle);
    const mesh = extractSmoothMesh(body, quality.meshCellSize);
    const figure = new FigureLayer(body, mesh, camera, quality.imageSize);

    const shadowMap = new ShadowMap(extractMesh(body, quality.casterCellSize));
    const lighting = new VertexLighting(mesh, figure.visibleVertices);
    const receivers = backdrop.grids.map(grid => new ShadowReceiver(grid));
    for (const light of lights.samples) {
      shadowMap.renderDepths(light.direction);
      lighting.addLight(light, shadowMap);
      for (const receiver of receivers) {
        receiver.addLight(light, shadowMap);
      }
    }

    const image = backdrop.drawImage(
      receivers.map(receiver => receiver.calculateDarkening(mesh.positions)),
    );
    figure.drawFigure(image, { ...lighting.shadeVertices(body, lights), palette });
    return image;
  };
}
