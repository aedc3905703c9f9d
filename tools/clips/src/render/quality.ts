export interface Quality {
  /** Width and height of the image in pixels. */
  imageSize: number;
  /** Cell sizes, in metres, of the visible mesh, the shadow caster and the floor shadow. */
  meshCellSize: number;
  casterCellSize: number;
  shadowCellSize: number;
  keyLightCount: number;
  skyLightCount: number;
}

export const CLIP_QUALITY: Quality = {
  imageSize: 720,
  meshCellSize: 0.006,
  casterCellSize: 0.02,
  shadowCellSize: 0.0125,
  keyLightCount: 20,
  skyLightCount: 32,
};

export const THUMBNAIL_QUALITY: Quality = { ...CLIP_QUALITY, imageSize: 512 };

export const PREVIEW_QUALITY: Quality = {
  imageSize: 300,
  meshCellSize: 0.011,
  casterCellSize: 0.028,
  shadowCellSize: 0.025,
  keyLightCount: 4,
  skyLightCount: 10,
};
