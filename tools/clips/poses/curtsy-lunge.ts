import {
  type Clip,
  HANDS_ON_HIPS,
  liftFoot,
  plantFoot,
  type Pose,
  repeatOnOtherSide,
  STANDING,
} from '../src/authoring';

const rearFoot = { x: -0.42, z: -0.52, yaw: 28, swivel: 12 };

const stand: Pose = { ...STANDING, position: { y: 0.903 }, arms: HANDS_ON_HIPS };
const step: Pose = {
  ...stand,
  position: { x: 0.07, y: 0.86, z: -0.05 },
  rotation: { pitch: 9 },
  head: { pitch: -4 },
  rightLeg: liftFoot({ x: -0.02, y: 0.11, z: -0.3, pitch: 42, yaw: 10 }),
};
const contact: Pose = {
  ...stand,
  position: { x: 0.115, y: 0.72, z: -0.16 },
  rotation: { pitch: 16 },
  spine: { pitch: -3 },
  head: { pitch: -8 },
  rightLeg: plantFoot({ ...rearFoot, heelLift: 52 }),
};
const bottom: Pose = {
  ...contact,
  position: { x: 0.125, y: 0.55, z: -0.2 },
  rotation: { pitch: 22 },
  spine: { pitch: -5 },
  head: { pitch: -11 },
  rightLeg: plantFoot({ ...rearFoot, heelLift: 70 }),
};

export default {
  duration: 4.4,
  thumbnailTime: 1.1,
  camera: { azimuth: 0, elevation: 16 },
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: stand },
      { time: 0.32, pose: step },
      { time: 0.6, pose: contact },
      { time: 1.05, pose: bottom },
      { time: 1.5, pose: contact },
      { time: 1.78, pose: step },
      { time: 2.1, pose: stand },
    ],
    2.2,
  ),
} satisfies Clip;
