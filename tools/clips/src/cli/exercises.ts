import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Exercise as CatalogEntry, Pack } from '@pipstep/catalog';

import { type Appearance, createAppearance } from '../body/appearance';
import type { Clip } from '../pose/types';
import { findStructureErrors } from '../validation/structure';
import { PACK_DIRECTORY, POSE_DIRECTORY } from './paths';

export interface Exercise extends CatalogEntry {
  clip: Clip;
  appearance: Appearance;
}

function listBaseNames(directory: string, extension: string): string[] {
  return readdirSync(directory)
    .filter(name => name.endsWith(extension))
    .map(name => basename(name, extension));
}

function readCatalogEntries(): CatalogEntry[] {
  return listBaseNames(PACK_DIRECTORY, '.json').flatMap(packId => {
    const text = readFileSync(join(PACK_DIRECTORY, `${packId}.json`), 'utf8');
    return (JSON.parse(text) as Pack).exercises;
  });
}

async function loadExercise(id: string, entries: CatalogEntry[]): Promise<Exercise> {
  const entry = entries.find(candidate => candidate.id === id);
  if (!entry) {
    throw new Error(`exercise '${id}' is in no pack under ${PACK_DIRECTORY}`);
  }
  const posePath = join(POSE_DIRECTORY, `${id}.ts`);
  if (!existsSync(posePath)) {
    throw new Error(`exercise '${id}' has no pose file at ${posePath}`);
  }
  const { default: clip } = (await import(pathToFileURL(posePath).href)) as { default: Clip };
  const errors = findStructureErrors(clip);
  if (errors.length > 0) {
    throw new Error(`${posePath}: ${errors.join('; ')}`);
  }
  return { ...entry, clip, appearance: createAppearance(id, entry.category, clip.hairStyle) };
}

/** Loads the exercises in `ids`, or every exercise that has a pose file when `ids` is empty. */
export function loadExercises(ids: string[]): Promise<Exercise[]> {
  const entries = readCatalogEntries();
  const selectedIds = ids.length > 0 ? ids : listBaseNames(POSE_DIRECTORY, '.ts');
  return Promise.all(selectedIds.map(id => loadExercise(id, entries)));
}
