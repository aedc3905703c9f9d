import { type Clip, type FreeLimb, plantFoot, type Pose } from '../src/authoring';

const rearFoot = { x: 0.19, z: -0.14 };
// Free limbs keep the wrists straight throughout each punch.
const fistsAtChin: FreeLimb = {
  flexion: 44,
  horizontalFlexion: 6,
  twist: -12,
  bend: 134,
  curl: 88,
};
const punch: FreeLimb = { flexion: 94, twist: -16, bend: 20, rotation: { yaw: 68 }, curl: 88 };

// The right foot leads, which turns the chest toward the camera.
const guard: Pose = {
  position: { y: 0.85 },
  rotation: { pitch: 5, yaw: 24 },
  spine: { pitch: 4, yaw: -6 },
  head: { yaw: -18 },
  leftArm: fistsAtChin,
  rightArm: { ...fistsAtChin, horizontalFlexion: -10 },
  leftLeg: plantFoot({ ...rearFoot, yaw: 35, heelLift: 12, swivel: 10 }),
  rightLeg: plantFoot({ x: 0.11, z: 0.35, yaw: -12, swivel: 12 }),
};
const jab: Pose = {
  ...guard,
  position: { y: 0.84, z: 0.035 },
  rotation: { pitch: 5, yaw: 29 },
  spine: { pitch: 4, yaw: 13 },
  head: { yaw: -40 },
  shoulders: { elevation: 0.01, protraction: 0.02 },
  rightArm: { ...punch, horizontalFlexion: -35 },
};
const cross: Pose = {
  ...guard,
  position: { x: -0.01, y: 0.84, z: 0.06 },
  rotation: { pitch: 7, yaw: -2 },
  spine: { pitch: 4, yaw: -24 },
  head: { pitch: -3, yaw: 25 },
  shoulders: jab.shoulders,
  leftArm: { ...punch, horizontalFlexion: -15 },
  leftLeg: plantFoot({ ...rearFoot, yaw: 5, heelLift: 38 }),
};

export default {
  duration: 1.8,
  thumbnailTime: 0.4,
  camera: { azimuth: 58, elevation: 10 },
  keyframes: [
    { time: 0, pose: guard },
    { time: 0.35, pose: jab },
    { time: 0.7, pose: guard },
    { time: 0.9, pose: guard },
    { time: 1.25, pose: cross },
    { time: 1.6, pose: guard },
  ],
} satisfies Clip;
