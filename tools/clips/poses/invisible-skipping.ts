import { type FreeLimb, liftFoot, plantFoot, type Pose, repeatCycle } from '../src/authoring';

const stance = { x: 0.08, z: 0.115, yaw: 4 };
const ropeGrip: FreeLimb = { flexion: -8, abduction: 13, curl: 80 };

// Each hand circles once per hop: top, front, bottom, back.
const landing: Pose = {
  position: { y: 0.89, z: 0.03 },
  rotation: { pitch: 5 },
  arms: { ...ropeGrip, twist: 48, bend: 88, rotation: { yaw: -35, roll: 20 } },
  legs: plantFoot({ ...stance, heelLift: 12 }),
};
const takeoff: Pose = {
  position: { y: 0.955, z: 0.05 },
  rotation: { pitch: 3 },
  arms: { ...ropeGrip, twist: 36, bend: 76, rotation: { pitch: 20, yaw: -35 } },
  legs: plantFoot({ ...stance, heelLift: 30 }),
};
const apex: Pose = {
  position: { y: 1.03, z: 0.055 },
  rotation: { pitch: 2 },
  arms: { ...ropeGrip, twist: 48, bend: 62, rotation: { yaw: -35, roll: -20 } },
  legs: liftFoot({ ...stance, y: 0.098, pitch: 35 }),
};
const contact: Pose = {
  ...takeoff,
  arms: { ...ropeGrip, twist: 60, bend: 76, rotation: { pitch: -20, yaw: -35 } },
};

export default repeatCycle(4, {
  duration: 0.6,
  thumbnailTime: 0.3,
  camera: { azimuth: 30, elevation: 9 },
  airborneIntervals: [{ start: 0.16, end: 0.44 }],
  keyframes: [
    { time: 0, pose: landing },
    { time: 0.16, pose: takeoff },
    { time: 0.3, pose: apex },
    { time: 0.44, pose: contact },
  ],
});
