import {
  liftFoot,
  mirrorPose,
  plantFoot,
  type Pose,
  repeatCycle,
  repeatOnOtherSide,
  swingArms,
} from '../src/authoring';

const frontFoot = { x: 0.1, z: 0.34 };
const rearFoot = { x: 0.1, z: -0.22 };

const landing: Pose = {
  position: { y: 0.84 },
  rotation: { pitch: 8 },
  spine: { yaw: 7 },
  head: { pitch: -5, yaw: -7 },
  ...swingArms({ left: -38, right: 66, bend: 35 }),
  leftLeg: plantFoot({ ...frontFoot, heelLift: 4 }),
  rightLeg: plantFoot({ ...rearFoot, heelLift: 30 }),
};
const contact: Pose = {
  position: { y: 0.9 },
  rotation: { pitch: 6 },
  spine: { yaw: 4 },
  head: { pitch: -4, yaw: -4 },
  ...swingArms({ left: -20, right: 44, bend: 35 }),
  leftLeg: plantFoot({ ...frontFoot, heelLift: 18 }),
  rightLeg: plantFoot({ ...rearFoot, heelLift: 38 }),
};
const flight: Pose = {
  position: { y: 0.98 },
  rotation: { pitch: 5 },
  head: { pitch: -3 },
  ...swingArms({ left: 10, right: 10, bend: 35 }),
  legs: liftFoot({ x: 0.1, y: 0.075, z: 0.06, pitch: 30 }),
};

export default repeatCycle(2, {
  duration: 1.2,
  thumbnailTime: 0,
  camera: { azimuth: 62, elevation: 10 },
  airborneIntervals: [
    { start: 0.16, end: 0.44 },
    { start: 0.76, end: 1.04 },
  ],
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: landing },
      { time: 0.16, pose: contact },
      { time: 0.3, pose: flight },
      { time: 0.44, pose: mirrorPose(contact) },
    ],
    0.6,
  ),
});
