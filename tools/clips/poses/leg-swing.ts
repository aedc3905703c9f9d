import {
  type Clip,
  HANDS_ON_HIPS,
  plantHandOnWall,
  type Pose,
  type Wall,
  WEIGHT_ON_RIGHT_LEG,
} from '../src/authoring';

const wall: Wall = { side: 'right', distance: 0.7 };

const passing: Pose = {
  ...WEIGHT_ON_RIGHT_LEG,
  position: { x: -0.08, y: 0.908, z: 0.015 },
  rotation: { roll: 4 },
  spine: { roll: -4 },
  leftArm: HANDS_ON_HIPS,
  rightArm: { ...plantHandOnWall(wall, { y: 1.33, z: 0.2 }), pole: { y: -1 } },
  leftLeg: { flexion: 14, abduction: 3, bend: 22, rotation: { pitch: -8 } },
};
const back: Pose = {
  ...passing,
  position: { ...passing.position, z: 0.03 },
  rotation: { pitch: 10, roll: 4 },
  spine: { pitch: -5, roll: -4 },
  leftLeg: { flexion: -20, abduction: 3, bend: 18, rotation: { pitch: 12 } },
};
const front: Pose = {
  ...passing,
  rotation: { pitch: -7, roll: 4 },
  spine: { pitch: 5, roll: -4 },
  leftLeg: { flexion: 52, abduction: 3, bend: 8, rotation: { pitch: 8 } },
};

export default {
  duration: 3.6,
  thumbnailTime: 0.9,
  camera: { azimuth: 58, elevation: 9 },
  wall,
  keyframes: [
    { time: 0, pose: back },
    { time: 0.4, pose: passing },
    { time: 0.9, pose: front },
    { time: 1.4, pose: passing },
    { time: 1.8, pose: back },
    { time: 2.2, pose: passing },
    { time: 2.7, pose: front },
    { time: 3.2, pose: passing },
  ],
} satisfies Clip;
