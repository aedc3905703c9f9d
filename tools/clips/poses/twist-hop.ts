import {
  ARMS_SIDEWAYS,
  type FreeLimb,
  liftFoot,
  mirrorPose,
  plantFoot,
  type Pose,
  repeatCycle,
  repeatOnOtherSide,
} from '../src/authoring';

// Both feet point 42° to the figure's left. The pelvis turns the knees, so `swivel` is 0.
const leftFoot = { x: 0.115, z: 0.02, yaw: 42, swivel: 0 };
const rightFoot = { x: 0, z: 0.12, yaw: -42, swivel: 0 };
const arms: FreeLimb = { ...ARMS_SIDEWAYS, abduction: 76, horizontalFlexion: 8, bend: 18 };

const landing: Pose = {
  position: { x: -0.02, y: 0.835, z: -0.02 },
  rotation: { pitch: 7, yaw: 40 },
  spine: { yaw: -36 },
  head: { pitch: -4, yaw: -4 },
  arms: { ...arms, abduction: 70 },
  leftLeg: plantFoot({ ...leftFoot, heelLift: 10 }),
  rightLeg: plantFoot({ ...rightFoot, heelLift: 10 }),
};
const contact: Pose = {
  position: { y: 0.945 },
  rotation: { pitch: 3, yaw: 31 },
  spine: { yaw: -28 },
  head: { yaw: -3 },
  arms,
  leftLeg: plantFoot({ ...leftFoot, heelLift: 30 }),
  rightLeg: plantFoot({ ...rightFoot, heelLift: 30 }),
};
const flight: Pose = {
  position: { y: 1.02, z: 0.01 },
  rotation: { pitch: 2 },
  arms: { ...arms, abduction: 82 },
  legs: liftFoot({ x: 0.075, y: 0.095, z: 0.09, pitch: 34 }),
};

export default repeatCycle(2, {
  duration: 1.2,
  thumbnailTime: 0,
  camera: { azimuth: 0, elevation: 14 },
  airborneIntervals: [
    { start: 0.17, end: 0.43 },
    { start: 0.77, end: 1.03 },
  ],
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: landing },
      { time: 0.17, pose: contact },
      { time: 0.3, pose: flight },
      { time: 0.43, pose: mirrorPose(contact) },
    ],
    0.6,
  ),
});
