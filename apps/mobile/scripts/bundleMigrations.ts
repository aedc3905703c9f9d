import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import journal from '../src/data/migrations/meta/_journal.json';

// Writes the SQL migrations into one JSON file, which Metro and Jest import without a SQL loader.
const migrationsDirectory = path.join(__dirname, '../src/data/migrations');

const migrations = Object.fromEntries(
  journal.entries.map(entry => [
    `m${String(entry.idx).padStart(4, '0')}`,
    readFileSync(path.join(migrationsDirectory, `${entry.tag}.sql`), 'utf8'),
  ]),
);

writeFileSync(
  path.join(migrationsDirectory, 'migrations.generated.json'),
  `${JSON.stringify({ journal, migrations }, null, 2)}\n`,
);
