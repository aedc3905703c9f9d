import {
  type Clip,
  plantFoot,
  plantHand,
  type Pose,
  SIDE_LYING_ELBOW_BENT,
} from '../src/authoring';

// The pelvis rolls back a little, so that the top foot can stand behind the lower leg.
const lowered: Pose = {
  ...SIDE_LYING_ELBOW_BENT,
  rotation: { pitch: -16, yaw: 90, roll: 90 },
  spine: { pitch: 2, yaw: -14, roll: -10 },
  leftArm: { ...plantHand({ x: 0.28, z: 0.4, yaw: 20 }), pole: { x: 0.4, y: 0.5, z: -1 } },
  leftLeg: { ...plantFoot({ x: -0.15, z: -0.58, yaw: 165 }), pole: { x: 0.3, y: 1 } },
  rightLeg: { flexion: 2, abduction: 2.5, bend: 3 },
};
const lifted: Pose = { ...lowered, rightLeg: { flexion: 12, abduction: -16, bend: 3 } };

export default {
  duration: 2.7,
  thumbnailTime: 1.1,
  camera: { azimuth: 104, elevation: 16 },
  keyframes: [
    { time: 0, pose: lowered },
    { time: 1.1, pose: lifted },
    { time: 1.4, pose: lifted },
    { time: 2.5, pose: lowered },
  ],
} satisfies Clip;
