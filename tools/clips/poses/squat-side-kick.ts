import {
  type Clip,
  FISTS_IN_GUARD,
  plantFoot,
  type Pose,
  repeatOnOtherSide,
} from '../src/authoring';

const squat: Pose = {
  position: { y: 0.53, z: -0.2 },
  rotation: { pitch: 39 },
  spine: { pitch: -7 },
  head: { pitch: -20 },
  arms: FISTS_IN_GUARD,
  legs: plantFoot({ x: 0.19, z: 0.115, yaw: 16 }),
};
const weightShift: Pose = {
  ...squat,
  position: { x: -0.09, y: 0.82, z: -0.05 },
  rotation: { pitch: 15, roll: 3 },
  spine: { pitch: -3 },
  head: { pitch: -8, yaw: 10 },
};
const kneeUp: Pose = {
  ...squat,
  position: { x: -0.14, y: 0.91, z: -0.02 },
  rotation: { pitch: 8, roll: 16 },
  spine: { roll: -7 },
  head: { yaw: 32, roll: -4 },
  leftLeg: { flexion: 78, abduction: 22, twist: -4, bend: 112, rotation: { pitch: -5 } },
};
const kick: Pose = {
  ...kneeUp,
  position: { x: -0.15, y: 0.925, z: -0.01 },
  rotation: { pitch: 8, roll: 30 },
  spine: { roll: -10 },
  head: { yaw: 45, roll: -8 },
  leftLeg: { flexion: 18, abduction: 46, twist: -10, bend: 8, rotation: { pitch: -18 } },
};

export default {
  duration: 4.4,
  thumbnailTime: 1.1,
  camera: { azimuth: 18, elevation: 10 },
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: squat },
      { time: 0.5, pose: weightShift },
      { time: 0.82, pose: kneeUp },
      { time: 1.1, pose: kick },
      { time: 1.38, pose: kneeUp },
      { time: 1.7, pose: weightShift },
    ],
    2.2,
  ),
} satisfies Clip;
