import { HIGH_PLANK, plantFoot, type Pose, repeatCycle } from '../src/authoring';

const feetTogether: Pose = {
  ...HIGH_PLANK,
  legs: plantFoot({ x: 0.065, z: -0.855, heelLift: 72 }),
  constraints: { knee: 14, elbow: 8, pelvisY: 0.45 },
};
const hop: Pose = {
  ...HIGH_PLANK,
  legs: { target: { x: 0.22, y: 0.1, z: -0.855 }, rotation: { pitch: 82 }, curl: 30 },
  constraints: { knee: 8, elbow: 8, pelvisY: 0.485 },
};
const feetWide: Pose = { ...feetTogether, legs: plantFoot({ x: 0.38, z: -0.8, heelLift: 72 }) };

export default repeatCycle(2, {
  duration: 1.2,
  thumbnailTime: 0.5,
  camera: { azimuth: 132, elevation: 21 },
  keyframes: [
    { time: 0, pose: feetTogether },
    { time: 0.2, pose: hop },
    { time: 0.4, pose: feetWide },
    { time: 0.6, pose: feetWide },
    { time: 0.8, pose: hop },
    { time: 1, pose: feetTogether },
  ],
});
