import {
  ARMS_FORWARD,
  type Clip,
  liftFoot,
  plantFoot,
  type Pose,
  repeatOnOtherSide,
} from '../src/authoring';

const stance = { x: 0.56, z: 0.115, yaw: 28 };

const top: Pose = {
  position: { y: 0.79, z: 0.01 },
  arms: { flexion: 25, abduction: 6, twist: -20, bend: 85 },
  legs: plantFoot(stance),
  tiltAxis: 'none',
  constraints: { knee: 5 },
};
// The right foot pivots on its heel: both `liftFoot` targets leave the heel where `stance` puts it.
const halfway: Pose = {
  ...top,
  position: { x: 0.21, y: 0.6, z: -0.1 },
  rotation: { pitch: 22 },
  spine: { pitch: 1 },
  head: { pitch: -14 },
  shoulders: { protraction: 0.01 },
  arms: { flexion: 72, abduction: 3, twist: -10, bend: 46, rotation: { yaw: 40 }, curl: 15 },
  rightLeg: liftFoot({ x: 0.581, y: 0.123, z: 0.051, pitch: -34, yaw: 48 }),
};
const bottom: Pose = {
  ...top,
  position: { x: 0.425, y: 0.34, z: -0.16 },
  rotation: { pitch: 30 },
  spine: { pitch: 6 },
  head: { pitch: -22 },
  shoulders: { protraction: 0.02 },
  arms: { ...ARMS_FORWARD, flexion: 118 },
  rightLeg: liftFoot({ x: 0.527, y: 0.183, z: -0.022, pitch: -68, yaw: 68 }),
};

export default {
  duration: 4.6,
  thumbnailTime: 3.4,
  camera: { azimuth: 15, elevation: 12 },
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: top },
      { time: 0.55, pose: halfway },
      { time: 1.1, pose: bottom },
      { time: 1.65, pose: halfway },
      { time: 2.2, pose: top },
    ],
    2.3,
  ),
} satisfies Clip;
