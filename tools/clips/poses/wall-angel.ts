import { type Clip, plantFoot, type Pose, type Wall } from '../src/authoring';

const wall: Wall = { side: 'behind', distance: 0.3 };

const bottom: Pose = {
  position: { y: 0.87, z: -0.185 },
  rotation: { pitch: -1 },
  head: { pitch: 4 },
  shoulders: { protraction: -0.025 },
  arms: { abduction: 50, horizontalFlexion: -4, twist: 91, bend: 112, curl: 6 },
  legs: plantFoot({ x: 0.13, z: 0.13, yaw: 5 }),
};
const top: Pose = {
  ...bottom,
  shoulders: { elevation: 0.02, protraction: -0.025 },
  arms: { abduction: 152, horizontalFlexion: -5, twist: 94, bend: 20, curl: 6 },
};

export default {
  duration: 3.8,
  thumbnailTime: 0.4,
  camera: { azimuth: 26, elevation: 10 },
  wall,
  keyframes: [
    { time: 0, pose: bottom },
    { time: 1.6, pose: top },
    { time: 1.9, pose: top },
    { time: 3.5, pose: bottom },
  ],
} satisfies Clip;
