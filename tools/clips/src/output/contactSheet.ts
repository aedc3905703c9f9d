import type { CameraAngles } from '../pose/types';
import { createFrameRenderer } from '../render/frameRenderer';
import type { Quality } from '../render/quality';
import type { Scene } from '../render/scene';
import { drawTimeLabel } from './timeLabel';

const BLANK_GREY = 255;

export interface SheetSection {
  scene: Scene;
  times: number[];
  views: CameraAngles[];
}

/** Renders one row of tiles per view. Times that do not fit continue in another group of rows. */
export function renderSheetTiles(
  { scene, times, views }: SheetSection,
  columnCount: number,
  quality: Quality,
): Uint8ClampedArray[] {
  const blankTile = new Uint8ClampedArray(3 * quality.imageSize ** 2).fill(BLANK_GREY);
  const viewTiles = views.map(view => {
    const renderFrame = createFrameRenderer(scene, view, quality);
    return times.map(time => {
      const tile = renderFrame(scene.animation(time));
      drawTimeLabel(tile, quality.imageSize, time);
      return tile;
    });
  });
  const sheetTiles: Uint8ClampedArray[] = [];
  for (let start = 0; start < times.length; start += columnCount) {
    for (const tiles of viewTiles) {
      for (let column = 0; column < columnCount; column++) {
        sheetTiles.push(tiles.at(start + column) ?? blankTile);
      }
    }
  }
  return sheetTiles;
}
