import { type Clip, plantHand, type Pose, SEATED } from '../src/authoring';

const seated: Pose = {
  ...SEATED,
  spine: { pitch: 32 },
  head: { pitch: -14 },
  arms: plantHand({ x: 0.23, z: 0.1, yaw: 10 }),
};
// The hips move behind the hands to balance the legs.
const hold: Pose = {
  ...seated,
  position: { y: 0.17, z: -0.04 },
  spine: { pitch: 46 },
  head: { pitch: -26 },
  shoulders: { elevation: -0.035, protraction: 0.02 },
  tiltAxis: 'none',
  legs: { flexion: 85, abduction: -1, bend: 2, rotation: { pitch: 40 } },
  constraints: { elbow: 4, pelvisZ: -0.04 },
};

export default {
  duration: 6.4,
  thumbnailTime: 3,
  // A low camera shows the gap under the hips.
  camera: { azimuth: 74, elevation: 4 },
  keyframes: [
    { time: 0, pose: seated },
    { time: 0.4, pose: seated },
    { time: 1.5, pose: hold },
    { time: 5.3, pose: hold },
  ],
} satisfies Clip;
