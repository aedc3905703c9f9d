import { type Clip, plantFoot, plantHand, type Pose } from '../src/authoring';

const hands = { x: 0.22, z: 0.6 };
const feet = { x: 0.1, z: -0.68 };

const dog: Pose = {
  position: { y: 0.8, z: -0.25 },
  rotation: { pitch: 135 },
  spine: { pitch: -4 },
  head: { pitch: 4 },
  shoulders: { elevation: 0.035 },
  arms: plantHand(hands),
  legs: plantFoot({ ...feet, heelLift: 14 }),
  constraints: { knee: 5, elbow: 6 },
};
const plank: Pose = {
  position: { y: 0.48, z: 0.15 },
  rotation: { pitch: 80 },
  head: { pitch: -10 },
  shoulders: { protraction: 0.015 },
  arms: dog.arms,
  legs: plantFoot({ ...feet, heelLift: 68 }),
  constraints: { knee: 5, elbow: 12 },
};
// The feet roll over the toes onto the instep.
const toeRoll: Pose = {
  position: { y: 0.27, z: 0.24 },
  rotation: { pitch: 76 },
  spine: { pitch: -28 },
  head: { pitch: -14 },
  arms: plantHand({ ...hands, swivel: 10 }),
  legs: { target: { x: feet.x, y: 0.072, z: -0.66 }, rotation: { pitch: 112 }, curl: 25 },
  constraints: { knee: 12, pelvisY: 0.24 },
};
const cobra: Pose = {
  ...toeRoll,
  position: { y: 0.14, z: 0.2 },
  rotation: { pitch: 72 },
  spine: { pitch: -52 },
  head: { pitch: -18 },
  shoulders: { elevation: -0.005, protraction: -0.01 },
  legs: { target: { x: feet.x, y: 0.036, z: -0.68 }, rotation: { pitch: 155 } },
  constraints: { knee: 5, pelvisY: 0.112 },
};

export default {
  duration: 8,
  thumbnailTime: 1.6,
  camera: { azimuth: 62, elevation: 14 },
  keyframes: [
    { time: 0, pose: plank },
    { time: 1.4, pose: dog },
    { time: 2.4, pose: dog },
    { time: 3.8, pose: plank },
    { time: 4.6, pose: toeRoll },
    { time: 5.4, pose: cobra },
    { time: 6.4, pose: cobra },
    { time: 7.2, pose: toeRoll },
  ],
} satisfies Clip;
