// Usage: inspect [--times 0.5,1.2] <id...>
import { parseArgs } from 'node:util';

import { listDistinctKeyTimes } from '../pose/timing';
import { createAnimation } from '../rig/animation';
import { describeSnapshot } from '../validation/describeSnapshot';
import { createSnapshot } from '../validation/snapshot';
import { loadExercises } from './exercises';
import { parseNumberList } from './options';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { times: { type: 'string' } },
});
if (positionals.length === 0) {
  throw new Error('inspect needs at least one exercise id');
}

for (const { id, clip, appearance } of await loadExercises(positionals)) {
  const animation = createAnimation(clip);
  for (const time of parseNumberList('times', values.times) ?? listDistinctKeyTimes(clip)) {
    console.log(`${id} at ${time.toFixed(2)} s`);
    const snapshot = createSnapshot(animation(time), appearance.hairStyle, clip.wall);
    for (const line of describeSnapshot(snapshot)) {
      console.log(`  ${line}`);
    }
  }
}
