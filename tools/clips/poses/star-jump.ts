import { ARMS_OVERHEAD_WIDE, type Clip, liftFoot, plantFoot, type Pose } from '../src/authoring';

const stance = { x: 0.095, z: 0.115, yaw: 7 };

const crouch: Pose = {
  position: { y: 0.54, z: -0.2 },
  rotation: { pitch: 46 },
  spine: { pitch: 6 },
  head: { pitch: -28 },
  arms: { flexion: 52, abduction: 9, bend: 20 },
  legs: plantFoot(stance),
};
const halfCrouch: Pose = {
  ...crouch,
  position: { y: 0.75, z: -0.08 },
  rotation: { pitch: 26 },
  spine: { pitch: 2 },
  head: { pitch: -15 },
  arms: { flexion: 30, abduction: 28, twist: 10, bend: 20 },
};
const contact: Pose = {
  position: { y: 0.948, z: 0.03 },
  rotation: { pitch: 6 },
  arms: { flexion: 10, abduction: 70, twist: 40, bend: 15, curl: 10 },
  legs: plantFoot({ ...stance, heelLift: 35 }),
};
const halfStar: Pose = {
  position: { y: 1.12, z: 0.04 },
  rotation: { pitch: 2 },
  shoulders: { elevation: 0.01 },
  arms: { ...ARMS_OVERHEAD_WIDE, abduction: 108, twist: 60 },
  legs: liftFoot({ x: 0.27, y: 0.215, z: 0.1, pitch: 42, yaw: 14 }),
};
const star: Pose = {
  position: { y: 1.21, z: 0.045 },
  spine: { pitch: -3 },
  shoulders: { elevation: 0.02 },
  arms: { ...ARMS_OVERHEAD_WIDE, abduction: 132 },
  legs: liftFoot({ x: 0.6, y: 0.418, z: 0.08, pitch: 48, yaw: 35, swivel: 20 }),
};

export default {
  duration: 1.9,
  thumbnailTime: 1,
  camera: { azimuth: 22, elevation: 9 },
  airborneIntervals: [{ start: 0.74, end: 1.26 }],
  keyframes: [
    { time: 0, pose: crouch },
    { time: 0.3, pose: crouch },
    { time: 0.61, pose: halfCrouch },
    { time: 0.74, pose: contact },
    { time: 0.84, pose: halfStar },
    { time: 1, pose: star },
    { time: 1.16, pose: halfStar },
    { time: 1.26, pose: contact },
    { time: 1.39, pose: halfCrouch },
    { time: 1.7, pose: crouch },
  ],
} satisfies Clip;
