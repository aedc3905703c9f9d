import {
  liftFoot,
  plantFoot,
  type Pose,
  repeatCycle,
  repeatOnOtherSide,
  swingArms,
} from '../src/authoring';

const stance = { x: 0.3, z: 0.115, yaw: 14, swivel: 20 };

const feetDown: Pose = {
  position: { y: 0.785, z: -0.07 },
  rotation: { pitch: 29 },
  spine: { pitch: -4 },
  head: { pitch: -18 },
  ...swingArms({ left: 22, right: 22 }),
  legs: plantFoot({ ...stance, heelLift: 18 }),
};
const footUp: Pose = {
  ...feetDown,
  position: { x: -0.008, y: 0.795, z: -0.07 },
  ...swingArms({ left: 13, right: 31 }),
  leftLeg: liftFoot({ ...stance, y: 0.115, pitch: 22 }),
};

export default repeatCycle(6, {
  duration: 0.4,
  thumbnailTime: 0.3,
  camera: { azimuth: 35, elevation: 10 },
  keyframes: repeatOnOtherSide(
    [
      { time: 0, pose: feetDown },
      { time: 0.1, pose: footUp },
    ],
    0.2,
  ),
});
