import { type Clip, plantFoot, plantHandOnWall, type Pose, type Wall } from '../src/authoring';

const wall: Wall = { side: 'front', distance: 0.5 };

const top: Pose = {
  position: { y: 0.9, z: -0.15 },
  rotation: { pitch: 10 },
  shoulders: { protraction: 0.015 },
  arms: plantHandOnWall(wall, { x: 0.25, y: 1.27, swivel: 30 }),
  legs: plantFoot({ x: 0.11, z: -0.15 }),
  constraints: { knee: 4, elbow: 10, hip: 0 },
};
const bottom: Pose = {
  ...top,
  head: { pitch: -6 },
  shoulders: { protraction: -0.015 },
  constraints: { ...top.constraints, elbow: 112 },
};

export default {
  duration: 2.8,
  thumbnailTime: 0.7,
  camera: { azimuth: 108, elevation: 9 },
  wall,
  keyframes: [
    { time: 0, pose: top },
    { time: 1.2, pose: bottom },
    { time: 1.3, pose: bottom },
    { time: 2.5, pose: top },
  ],
} satisfies Clip;
