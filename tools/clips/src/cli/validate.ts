// Usage: validate [--key-poses] [id...]
import { parseArgs } from 'node:util';

import { loadExercises } from './exercises';
import { reportValidation } from './report';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { 'key-poses': { type: 'boolean' } },
});

for (const exercise of await loadExercises(positionals)) {
  reportValidation(exercise, { keyPosesOnly: values['key-poses'] });
}
