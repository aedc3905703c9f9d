import { HIGH_PLANK, type Pose, repeatCycle, repeatOnOtherSide } from '../src/authoring';

// The pelvis is just high enough for the knee to pass under it.
const plank: Pose = { ...HIGH_PLANK, constraints: { knee: 4, elbow: 8, pelvisY: 0.48 } };
const kneeDrive: Pose = {
  ...plank,
  spine: { pitch: 14 },
  head: { pitch: -18 },
  leftLeg: { target: { x: 0.09, y: 0.09, z: -0.28 }, rotation: { pitch: 112 } },
  constraints: { ...plank.constraints, pelvisY: 0.51 },
};
const bothLegs = repeatOnOtherSide(
  [
    { time: 0, pose: plank },
    { time: 0.4, pose: kneeDrive },
  ],
  0.8,
);

export default repeatCycle(2, {
  duration: 1.6,
  thumbnailTime: 0.4,
  camera: { azimuth: 68, elevation: 11 },
  keyframes: bothLegs,
});
