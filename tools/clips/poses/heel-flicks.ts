import {
  liftFoot,
  mirrorPose,
  plantFoot,
  type Pose,
  repeatCycle,
  repeatOnOtherSide,
  swingArms,
} from '../src/authoring';

const stance = { x: 0.09, z: 0.115 };

const heelUp: Pose = {
  position: { x: -0.02, y: 0.905, z: 0.04 },
  rotation: { pitch: 6 },
  spine: { yaw: -5 },
  head: { pitch: -4, yaw: 5 },
  ...swingArms({ left: 26, right: -34 }),
  leftLeg: liftFoot({ x: 0.09, y: 0.7, z: -0.41, pitch: 150 }),
  rightLeg: plantFoot({ ...stance, heelLift: 12 }),
};
const contact: Pose = {
  position: { x: -0.01, y: 0.945, z: 0.04 },
  rotation: { pitch: 6 },
  spine: { yaw: -3 },
  head: { pitch: -4, yaw: 3 },
  ...swingArms({ left: 12, right: -20 }),
  leftLeg: liftFoot({ x: 0.09, y: 0.37, z: -0.38, pitch: 102 }),
  rightLeg: plantFoot({ ...stance, heelLift: 28 }),
};
const flight: Pose = {
  position: { y: 0.975, z: 0.04 },
  rotation: { pitch: 6 },
  head: { pitch: -4 },
  ...swingArms({ left: -4, right: -4 }),
  legs: liftFoot({ x: 0.09, y: 0.12, z: -0.12, pitch: 58 }),
};

export default repeatCycle(3, {
  duration: 1,
  thumbnailTime: 0,
  camera: { azimuth: 68, elevation: 10 },
  airborneIntervals: [
    { start: 0.16, end: 0.34 },
    { start: 0.66, end: 0.84 },
  ],
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: heelUp },
      { time: 0.16, pose: contact },
      { time: 0.25, pose: flight },
      { time: 0.34, pose: mirrorPose(contact) },
    ],
    0.5,
  ),
});
