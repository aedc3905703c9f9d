import { type Clip, HIGH_PLANK, plantFoot, plantHand, type Pose, STANDING } from '../src/authoring';

const stance = { x: 0.17, z: 0.115, yaw: 12 };
const stand: Pose = { ...STANDING, position: { y: 0.9 }, legs: plantFoot(stance) };
const halfSquat: Pose = {
  ...stand,
  position: { y: 0.7, z: -0.1 },
  rotation: { pitch: 28 },
  head: { pitch: -12 },
  arms: { flexion: 52, abduction: 14, bend: 30 },
};
const crouch: Pose = {
  position: { y: 0.44, z: -0.1 },
  rotation: { pitch: 62 },
  spine: { pitch: 28 },
  head: { pitch: -30 },
  shoulders: { protraction: 0.025 },
  arms: plantHand({ x: 0.14, z: 0.42, swivel: 0 }),
  legs: plantFoot({ ...stance, heelLift: 25, swivel: 38 }),
};
const kick: Pose = {
  ...crouch,
  position: { y: 0.68, z: -0.04 },
  rotation: { pitch: 98 },
  spine: { pitch: 12 },
  head: { pitch: -20 },
  legs: { target: { x: 0.14, y: 0.2, z: -0.45 }, rotation: { pitch: 85 }, curl: 20, swivel: 20 },
  constraints: { elbow: 10 },
};
const plank: Pose = {
  ...HIGH_PLANK,
  arms: crouch.arms,
  legs: plantFoot({ x: 0.11, z: -0.83, heelLift: 72 }),
};
const takeoff: Pose = {
  position: { y: 0.94, z: 0.03 },
  arms: { flexion: 95, abduction: 26, bend: 40 },
  legs: plantFoot({ ...stance, heelLift: 35 }),
};
// The apex sets the framing of the whole clip, so the arms stay wide and bent.
const apex: Pose = {
  position: { y: 1.08, z: 0.04 },
  spine: { pitch: -5 },
  shoulders: { elevation: 0.02 },
  arms: { flexion: 122, abduction: 42, twist: 15, bend: 45 },
  legs: { target: { x: 0.15, y: 0.155, z: 0.1 }, rotation: { pitch: 45, yaw: 10 } },
};

export default {
  duration: 4,
  thumbnailTime: 1.1,
  camera: { azimuth: 56, elevation: 9 },
  airborneIntervals: [{ start: 2.9, end: 3.3 }],
  keyframes: [
    { time: 0, pose: stand },
    { time: 0.4, pose: halfSquat },
    { time: 0.8, pose: crouch },
    { time: 1.1, pose: kick },
    { time: 1.4, pose: plank },
    { time: 1.7, pose: plank },
    { time: 2, pose: kick },
    { time: 2.3, pose: crouch },
    { time: 2.7, pose: halfSquat },
    { time: 2.9, pose: takeoff },
    { time: 3.1, pose: apex },
    { time: 3.3, pose: takeoff },
    { time: 3.5, pose: halfSquat },
  ],
} satisfies Clip;
