import {
  ARMS_BENT,
  type Clip,
  liftFoot,
  mirrorPose,
  plantFoot,
  type Pose,
  repeatOnOtherSide,
  swingArms,
} from '../src/authoring';

const frontFoot = { x: 0.115, z: 0.47 };
const rearFoot = { x: 0.115, z: -0.44 };

const lunge: Pose = {
  position: { y: 0.53 },
  rotation: { pitch: 10 },
  spine: { pitch: -3 },
  head: { pitch: -4 },
  ...swingArms({ left: -40, right: 42 }),
  leftLeg: plantFoot(frontFoot),
  rightLeg: plantFoot({ ...rearFoot, heelLift: 74 }),
};
const halfLunge: Pose = {
  ...lunge,
  position: { y: 0.68, z: -0.01 },
  ...swingArms({ left: -36, right: 38 }),
  rightLeg: plantFoot({ ...rearFoot, heelLift: 58 }),
};
const contact: Pose = {
  ...lunge,
  position: { y: 0.82, z: -0.025 },
  ...swingArms({ left: -26, right: 30 }),
  leftLeg: plantFoot({ ...frontFoot, heelLift: 18 }),
  rightLeg: plantFoot({ ...rearFoot, heelLift: 55 }),
};
const flight: Pose = {
  position: { y: 0.97, z: -0.025 },
  rotation: { pitch: 8 },
  spine: { pitch: -2 },
  head: { pitch: -3 },
  ...swingArms({ left: -19, right: 22 }),
  leftLeg: liftFoot({ x: 0.115, y: 0.15, z: 0.37, pitch: 24 }),
  rightLeg: liftFoot({ x: 0.115, y: 0.15, z: -0.36, pitch: 54 }),
};
const apex: Pose = {
  position: { y: 1.06, z: -0.025 },
  rotation: { pitch: 6 },
  arms: ARMS_BENT,
  legs: liftFoot({ x: 0.115, y: 0.2, z: 0, pitch: 42 }),
};

export default {
  duration: 2.6,
  thumbnailTime: 0.73,
  camera: { azimuth: 62, elevation: 10 },
  airborneIntervals: [
    { start: 0.38, end: 0.82 },
    { start: 1.68, end: 2.12 },
  ],
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: lunge },
      { time: 0.27, pose: halfLunge },
      { time: 0.38, pose: contact },
      { time: 0.47, pose: flight },
      { time: 0.6, pose: apex },
      { time: 0.73, pose: mirrorPose(flight) },
      { time: 0.82, pose: mirrorPose(contact) },
      { time: 0.93, pose: mirrorPose(halfLunge) },
      { time: 1.2, pose: mirrorPose(lunge) },
    ],
    1.3,
  ),
} satisfies Clip;
