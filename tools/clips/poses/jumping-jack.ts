import {
  ARMS_AT_SIDES,
  ARMS_OVERHEAD_WIDE,
  liftFoot,
  plantFoot,
  type Pose,
  repeatCycle,
} from '../src/authoring';

const narrowStance = { x: 0.08, z: 0.115, yaw: 5 };
const wideStance = { x: 0.37, z: 0.115, yaw: 20, swivel: 28 };

const closed: Pose = {
  position: { y: 0.87, z: 0.01 },
  rotation: { pitch: 5 },
  arms: { ...ARMS_AT_SIDES, abduction: 11, curl: 8 },
  legs: plantFoot({ ...narrowStance, heelLift: 5 }),
};
const closedContact: Pose = {
  position: { y: 0.95, z: 0.04 },
  rotation: { pitch: 2 },
  arms: { abduction: 42, twist: 25, bend: 12, curl: 8 },
  legs: plantFoot({ ...narrowStance, heelLift: 30 }),
};
const flight: Pose = {
  position: { y: 1.005, z: 0.045 },
  arms: { abduction: 90, twist: 60, bend: 12, curl: 8 },
  legs: liftFoot({ x: 0.225, y: 0.09, z: 0.115, pitch: 34, yaw: 12 }),
};
const openContact: Pose = {
  position: { y: 0.905, z: 0.04 },
  rotation: { pitch: 1 },
  shoulders: { elevation: 0.015 },
  arms: { ...ARMS_OVERHEAD_WIDE, abduction: 135, bend: 16 },
  legs: plantFoot({ ...wideStance, heelLift: 28 }),
};
const open: Pose = {
  position: { y: 0.83, z: 0.01 },
  rotation: { pitch: 4 },
  shoulders: { elevation: 0.025 },
  arms: { ...ARMS_OVERHEAD_WIDE, bend: 26 },
  legs: plantFoot({ ...wideStance, heelLift: 5 }),
};

export default repeatCycle(2, {
  duration: 1.2,
  thumbnailTime: 0.45,
  camera: { azimuth: 20, elevation: 9 },
  airborneIntervals: [
    { start: 0.18, end: 0.42 },
    { start: 0.78, end: 1.02 },
  ],
  keyframes: [
    { time: 0, pose: closed },
    { time: 0.18, pose: closedContact },
    { time: 0.3, pose: flight },
    { time: 0.42, pose: openContact },
    { time: 0.6, pose: open },
    { time: 0.78, pose: openContact },
    { time: 0.9, pose: flight },
    { time: 1.02, pose: closedContact },
  ],
});
