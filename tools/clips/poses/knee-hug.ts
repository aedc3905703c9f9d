import { type Clip, orientHand, type Pose, SUPINE } from '../src/authoring';

const grip = {
  rotation: orientHand({ fingers: { x: -0.45, y: 1, z: 0.2 }, palm: { x: -1 } }),
  pole: { x: 1, y: -0.4, z: 0.5 },
  curl: 50,
};

const lying: Pose = {
  ...SUPINE,
  leftLeg: { flexion: 0, abduction: 1, bend: 5, rotation: { pitch: 15 } },
};
// The hands rise on both sides of the knee before they close on the shin.
const reaching: Pose = {
  ...SUPINE,
  shoulders: {},
  leftArm: { ...grip, target: { x: 0.28, y: 0.37, z: -0.1 }, curl: 15 },
  rightArm: { ...grip, target: { x: 0.2, y: 0.37, z: -0.1 }, curl: 15 },
  leftLeg: { flexion: 98, abduction: -3, bend: 106, rotation: { pitch: 20 } },
};
const grasping: Pose = {
  ...SUPINE,
  shoulders: { protraction: 0.015 },
  leftArm: { ...grip, target: { x: 0.168, y: 0.458, z: -0.22 } },
  rightArm: { ...grip, target: { x: 0.04, y: 0.458, z: -0.17 } },
  leftLeg: { flexion: 122, abduction: -3, bend: 120, rotation: { pitch: 20 } },
};
const hugging: Pose = {
  ...SUPINE,
  shoulders: { protraction: -0.01 },
  leftArm: { ...grip, target: { x: 0.16, y: 0.4, z: -0.29 } },
  rightArm: { ...grip, target: { x: 0.03, y: 0.4, z: -0.24 } },
  leftLeg: { flexion: 134, abduction: -3, bend: 134, rotation: { pitch: 20 } },
};

export default {
  duration: 7.4,
  thumbnailTime: 3,
  camera: { azimuth: 66, elevation: 19 },
  keyframes: [
    { time: 0, pose: lying },
    { time: 0.2, pose: lying },
    { time: 1.2, pose: reaching },
    { time: 1.7, pose: grasping },
    { time: 2.3, pose: hugging },
    { time: 5.3, pose: hugging },
    { time: 5.9, pose: grasping },
    { time: 6.4, pose: reaching },
  ],
} satisfies Clip;
