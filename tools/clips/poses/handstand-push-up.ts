import { type Clip, HANDSTAND, type Pose } from '../src/authoring';

// The head stops above the floor, between the hands and the wall.
const bottom: Pose = {
  ...HANDSTAND,
  position: { y: 0.84, z: 0.155 },
  rotation: { pitch: 183 },
  head: { pitch: -6 },
  shoulders: { elevation: 0 },
  legs: { ...HANDSTAND.legs, flexion: 0.8 },
  constraints: { elbow: 88, pelvisZ: 0.155 },
};

export default {
  duration: 3.4,
  thumbnailTime: 1.5,
  camera: { azimuth: 146, elevation: 9 },
  wall: { side: 'front', distance: 0.3 },
  hairStyle: 'short',
  keyframes: [
    { time: 0, pose: HANDSTAND },
    { time: 1.5, pose: bottom },
    { time: 3, pose: HANDSTAND },
  ],
} satisfies Clip;
