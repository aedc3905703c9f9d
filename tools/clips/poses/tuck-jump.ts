import {
  ARMS_BACKSWING,
  type Clip,
  liftFoot,
  plantFoot,
  type Pose,
  STANDING,
} from '../src/authoring';

const stance = { x: 0.125, z: 0.115, yaw: 7 };

const stand: Pose = { ...STANDING, position: { y: 0.9 }, legs: plantFoot(stance) };
const dip: Pose = {
  ...stand,
  position: { y: 0.67, z: -0.14 },
  rotation: { pitch: 38 },
  head: { pitch: -22 },
  arms: ARMS_BACKSWING,
};
const contact: Pose = {
  position: { y: 0.95, z: 0.02 },
  rotation: { pitch: 7 },
  arms: { flexion: 35, abduction: 14, bend: 55, rotation: { yaw: 40 } },
  legs: plantFoot({ ...stance, heelLift: 35 }),
};
const halfTuck: Pose = {
  position: { y: 1.2, z: -0.02 },
  rotation: { pitch: 4 },
  spine: { pitch: 5 },
  arms: { flexion: 55, abduction: 16, bend: 55, rotation: { yaw: 65 } },
  legs: liftFoot({ ...stance, y: 0.5, z: 0.14, pitch: 42 }),
};
const tuck: Pose = {
  position: { y: 1.28, z: -0.05 },
  rotation: { pitch: -6 },
  spine: { pitch: 20 },
  head: { pitch: -8 },
  arms: { flexion: 62, abduction: 18, bend: 48, rotation: { yaw: 80 }, curl: 10 },
  legs: liftFoot({ ...stance, y: 0.95, z: 0.26, pitch: 38 }),
};
const landing: Pose = { ...dip, arms: { flexion: 50, abduction: 14, bend: 50 } };

export default {
  duration: 2.2,
  thumbnailTime: 1.1,
  camera: { azimuth: 58, elevation: 9 },
  airborneIntervals: [{ start: 0.8, end: 1.4 }],
  keyframes: [
    { time: 0, pose: stand },
    { time: 0.5, pose: dip },
    { time: 0.8, pose: contact },
    { time: 0.94, pose: halfTuck },
    { time: 1.1, pose: tuck },
    { time: 1.26, pose: halfTuck },
    { time: 1.4, pose: contact },
    { time: 1.65, pose: landing },
  ],
} satisfies Clip;
