import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { packSchema } from '../src';

const PACKS_DIRECTORY = path.join(__dirname, '../packs');

/** Every file in packs/, including the packs that only the server delivers. */
export const packFiles = readdirSync(PACKS_DIRECTORY)
  .filter(fileName => fileName.endsWith('.json'))
  .map(fileName => {
    const content = readFileSync(path.join(PACKS_DIRECTORY, fileName), 'utf8');
    return { fileName, pack: packSchema.parse(JSON.parse(content)) };
  });

export const allPacks = packFiles.map(({ pack }) => pack);

export const allExercises = allPacks.flatMap(pack => pack.exercises);
