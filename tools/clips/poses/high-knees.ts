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

const contact: Pose = {
  position: { x: -0.01, y: 0.945, z: 0.03 },
  spine: { pitch: 3, yaw: 3 },
  ...swingArms({ left: -25, right: 22 }),
  leftLeg: liftFoot({ x: 0.095, y: 0.27, z: 0.27, pitch: 30 }),
  rightLeg: plantFoot({ ...stance, heelLift: 28 }),
};
const kneeUp: Pose = {
  position: { x: -0.02, y: 0.91, z: 0.03 },
  rotation: { pitch: -4 },
  spine: { pitch: 7, yaw: 7 },
  head: { yaw: -7 },
  ...swingArms({ left: -42, right: 44 }),
  leftLeg: liftFoot({ x: 0.1, y: 0.42, z: 0.45, pitch: 26 }),
  rightLeg: plantFoot({ ...stance, heelLift: 14 }),
};
const flight: Pose = {
  position: { y: 0.975, z: 0.03 },
  spine: { pitch: 3 },
  ...swingArms({ left: -3, right: -3 }),
  legs: liftFoot({ x: 0.09, y: 0.095, z: 0.125, pitch: 32 }),
};

export default repeatCycle(3, {
  duration: 0.8,
  thumbnailTime: 0.4,
  camera: { azimuth: 58, elevation: 10 },
  airborneIntervals: [
    { start: 0.12, end: 0.28 },
    { start: 0.52, end: 0.68 },
  ],
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: kneeUp },
      { time: 0.12, pose: contact },
      { time: 0.2, pose: flight },
      { time: 0.28, pose: mirrorPose(contact) },
    ],
    0.4,
  ),
});
