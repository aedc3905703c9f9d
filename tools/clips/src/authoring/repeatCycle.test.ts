import { buildClip } from '../testing/buildClip';
import { STANDING } from './basePoses';
import { repeatCycle } from './repeatCycle';

it('offsets the keyframes and airborne intervals of each cycle', () => {
  const cycle = {
    ...buildClip([STANDING]),
    duration: 2,
    airborneIntervals: [{ start: 0.5, end: 1 }],
  };

  expect(repeatCycle(2, cycle)).toMatchObject({
    duration: 4,
    keyframes: [{ time: 0 }, { time: 2 }],
    airborneIntervals: [
      { start: 0.5, end: 1 },
      { start: 2.5, end: 3 },
    ],
  });
});
