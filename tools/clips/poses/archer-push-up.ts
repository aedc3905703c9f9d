import {
  type Clip,
  HIGH_PLANK,
  plantFoot,
  plantHand,
  type Pose,
  repeatOnOtherSide,
} from '../src/authoring';

const stance = { x: 0.09, z: -0.86 };
const top: Pose = {
  ...HIGH_PLANK,
  arms: { ...plantHand({ x: 0.45, z: 0.36, yaw: 55 }), pole: { x: 0.5, y: 0.5, z: -1 } },
  legs: plantFoot({ ...stance, heelLift: 72 }),
};
// The body pivots about the feet. The right arm stays straight, so the shift sets the depth.
const bottom: Pose = {
  ...top,
  position: { x: 0.125, y: 0.22 },
  rotation: { pitch: 86, yaw: 8.7 },
  shoulders: { protraction: 0 },
  leftLeg: plantFoot({ ...stance, heelLift: 66.5 }),
  rightLeg: plantFoot({ ...stance, heelLift: 77.5 }),
};

export default {
  duration: 4.8,
  thumbnailTime: 1.1,
  camera: { azimuth: 16, elevation: 20 },
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: top },
      { time: 1.1, pose: bottom },
      { time: 2.2, pose: top },
    ],
    2.4,
  ),
} satisfies Clip;
