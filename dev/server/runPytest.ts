import { spawnSync } from 'node:child_process';

import { getDatabaseUrl } from './database';
import { getPythonPath, SERVER_DIRECTORY } from './python';

const { status } = spawnSync(getPythonPath(), ['-m', 'pytest', ...process.argv.slice(2)], {
  cwd: SERVER_DIRECTORY,
  env: { ...process.env, DATABASE_URL: getDatabaseUrl() },
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
