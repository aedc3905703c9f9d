import {
  BRIDGE_BOTTOM,
  BRIDGE_TOP,
  type Clip,
  plantFoot,
  plantHand,
  type Pose,
} from '../src/authoring';

const lying: Pose = {
  ...BRIDGE_BOTTOM,
  shoulders: {},
  arms: { ...plantHand({ x: 0.24, z: -0.6, yaw: 12 }), pole: { x: 0.35, y: 0.6, z: -1 } },
  legs: plantFoot({ x: 0.14, z: 0.43, yaw: 5 }),
};
// The chin stays tucked while the head is near the floor.
const hipsUp: Pose = { ...BRIDGE_TOP, shoulders: {}, arms: lying.arms, legs: lying.legs };
const arch: Pose = {
  ...lying,
  position: { y: 0.72, z: -0.12 },
  rotation: { pitch: -66 },
  spine: { pitch: -80 },
  head: { pitch: -20 },
  shoulders: { elevation: 0.02 },
  constraints: { elbow: 12, shoulderZ: -0.45 },
};

export default {
  duration: 7.6,
  thumbnailTime: 3.5,
  camera: { azimuth: 76, elevation: 11 },
  keyframes: [
    { time: 0, pose: lying },
    { time: 0.2, pose: lying },
    { time: 1.1, pose: hipsUp },
    { time: 2.4, pose: arch },
    { time: 5.4, pose: arch },
    { time: 6.7, pose: hipsUp },
  ],
} satisfies Clip;
