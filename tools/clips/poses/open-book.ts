import {
  type Clip,
  type FreeLimb,
  orientFoot,
  orientHand,
  type Pose,
  SIDE_LYING,
} from '../src/authoring';

const topArm: FreeLimb = { abduction: 90, twist: 90, bend: 4, curl: 6 };

const closed: Pose = {
  ...SIDE_LYING,
  spine: { pitch: 4, yaw: -8, roll: -8.5 },
  head: { roll: 52 },
  shoulders: { elevation: 0.02 },
  leftArm: { ...topArm, horizontalFlexion: 111 },
  rightArm: {
    target: { x: -0.515, y: 0.022, z: 0.48 },
    rotation: orientHand({ fingers: { x: -1, y: -0.1 }, palm: { y: 1 } }),
    pole: { z: -1 },
    curl: 6,
  },
  leftLeg: {
    target: { x: 0.47, y: 0.142, z: -0.57 },
    rotation: orientFoot({ toes: { x: 1, z: -0.4 }, sole: { z: -1 } }),
    pole: { x: 1, y: -0.14, z: 0.7 },
  },
  rightLeg: {
    target: { x: -0.47, y: 0.049, z: -0.57 },
    rotation: orientFoot({ toes: { x: -1, z: -0.4 }, sole: { z: -1 } }),
    pole: { x: -1, y: -0.05, z: 0.7 },
  },
};
// The chest rolls back over the lower shoulder, which stays on the floor.
const armUp: Pose = {
  ...closed,
  spine: { pitch: -13, yaw: 30, roll: -7 },
  head: { pitch: -14, yaw: 20, roll: 44 },
  leftArm: { ...topArm, horizontalFlexion: 40 },
};
const open: Pose = {
  ...closed,
  spine: { pitch: -29, yaw: 66, roll: -5 },
  head: { pitch: 12, yaw: 30 },
  leftArm: { ...topArm, horizontalFlexion: -30 },
};

export default {
  duration: 4.6,
  thumbnailTime: 1.2,
  camera: { azimuth: 34, elevation: 21 },
  keyframes: [
    { time: 0, pose: closed },
    { time: 1, pose: armUp },
    { time: 2, pose: open },
    { time: 2.4, pose: open },
    { time: 3.4, pose: armUp },
    { time: 4.4, pose: closed },
  ],
} satisfies Clip;
