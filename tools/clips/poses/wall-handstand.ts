import { type Clip, HANDSTAND, plantFoot, type Pose } from '../src/authoring';

const takeoffFoot = { x: 0.09, z: -0.53 };
const ready: Pose = {
  position: { y: 0.8, z: -0.48 },
  rotation: { pitch: 114 },
  spine: { pitch: 14 },
  head: HANDSTAND.head,
  arms: HANDSTAND.arms,
  leftLeg: plantFoot({ x: 0.09, z: -0.92, heelLift: 45 }),
  rightLeg: plantFoot({ ...takeoffFoot, heelLift: 25 }),
  constraints: { elbow: 6, shoulderZ: -0.09, pelvisY: 0.8 },
};
const takeoff: Pose = {
  ...ready,
  position: { y: 0.94, z: -0.3 },
  rotation: { pitch: 140 },
  spine: { pitch: 10 },
  shoulders: { elevation: 0.02 },
  leftLeg: { ...HANDSTAND.legs, flexion: 10 },
  rightLeg: plantFoot({ ...takeoffFoot, heelLift: 50 }),
  constraints: { elbow: 6, shoulderZ: -0.02, knee: 14 },
};
const split: Pose = {
  ...HANDSTAND,
  rotation: { pitch: 176 },
  leftLeg: { ...HANDSTAND.legs, flexion: -12 },
  rightLeg: { ...HANDSTAND.legs, flexion: 72 },
  constraints: { elbow: 6, pelvisZ: 0.01 },
};

export default {
  duration: 7.2,
  thumbnailTime: 3,
  camera: { azimuth: 118, elevation: 9 },
  wall: { side: 'front', distance: 0.3 },
  hairStyle: 'short',
  keyframes: [
    { time: 0, pose: ready },
    { time: 0.4, pose: ready },
    { time: 1.1, pose: takeoff },
    { time: 1.6, pose: split },
    { time: 2.2, pose: HANDSTAND },
    { time: 5.4, pose: HANDSTAND },
    { time: 6, pose: split },
    { time: 6.5, pose: takeoff },
  ],
} satisfies Clip;
