import { type Clip, mirrorPose, orientHand, plantFoot, type Pose, SUPINE } from '../src/authoring';

const foot = plantFoot({ x: 0.07, z: 0.58 });

const center: Pose = {
  ...SUPINE,
  head: { pitch: 0 },
  tiltAxis: 'none',
  rotation: { pitch: -90, yaw: 90, roll: -90 },
  arms: {
    target: { x: 0.685, y: 0.021, z: -0.38 },
    rotation: orientHand({ fingers: { x: 1, y: -0.12, z: 0.15 }, palm: { y: 1 } }),
    pole: { y: -0.1, z: 1 },
    curl: 14,
  },
  legs: { ...foot, pole: { x: -0.03, y: 1 } },
};
// The feet roll onto their edges, and the spine cancels the roll of the pelvis.
const tippedLeft: Pose = {
  ...center,
  position: { x: 0.03, y: 0.136 },
  rotation: { pitch: -58, yaw: 90, roll: -90 },
  spine: { pitch: -5, yaw: -32, roll: 2.6 },
  head: { pitch: 5, roll: -6 },
  leftLeg: {
    target: { ...foot.target, y: 0.044 },
    rotation: { roll: -38 },
    pole: { x: 1, y: 0.65 },
  },
  rightLeg: {
    target: { ...foot.target, y: 0.044 },
    rotation: { roll: 38 },
    pole: { x: -1, y: 0.8 },
  },
};
// `mirrorPose` negates the pelvis yaw and roll, which have to be equal in every key.
const tippedRight: Pose = {
  ...mirrorPose(tippedLeft),
  rotation: { pitch: -122, yaw: 90, roll: -90 },
};

export default {
  duration: 5.6,
  thumbnailTime: 1.4,
  camera: { azimuth: 15, elevation: 28 },
  keyframes: [
    { time: 0, pose: center },
    { time: 1.4, pose: tippedLeft },
    { time: 2.8, pose: center },
    { time: 4.2, pose: tippedRight },
  ],
} satisfies Clip;
