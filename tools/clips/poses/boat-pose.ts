import { type Clip, plantFoot, type Pose, SEATED_KNEES_BENT } from '../src/authoring';

const seated: Pose = {
  ...SEATED_KNEES_BENT,
  rotation: { pitch: -20 },
  spine: { pitch: 14 },
  head: { pitch: 4 },
  arms: { flexion: 32, abduction: 9, bend: 34 },
  legs: plantFoot({ x: 0.09, z: 0.7 }),
  tiltAxis: 'none',
  constraints: { torsoClearance: 0 },
};
const boat: Pose = {
  ...seated,
  rotation: { pitch: -38 },
  spine: { pitch: 5 },
  head: { pitch: 20 },
  arms: { flexion: 56, abduction: 5, bend: 4, curl: 6 },
  legs: { flexion: 102, bend: 50, rotation: { pitch: 35 } },
};

export default {
  duration: 6.4,
  thumbnailTime: 3,
  camera: { azimuth: 68, elevation: 12 },
  keyframes: [
    { time: 0, pose: seated },
    { time: 0.4, pose: seated },
    { time: 1.8, pose: boat },
    { time: 5, pose: boat },
  ],
} satisfies Clip;
