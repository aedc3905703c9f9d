import essentials from '../packs/essentials.json';
import nextLevel from '../packs/next-level.json';
import sets from '../sets.json';
import { type CatalogSet, catalogSetSchema, type Pack, packSchema } from './schema';

export { CATEGORIES, DIFFICULTIES, EXERCISE_KINDS, packSchema } from './schema';
export type {
  CatalogSet,
  Category,
  Difficulty,
  Exercise,
  ExerciseKind,
  Pack,
  SetIconName,
} from './schema';

/** Packs included in the app bundle. The other files in packs/ are delivered by the server. */
export const bundledPacks: Pack[] = [essentials, nextLevel].map(pack => packSchema.parse(pack));

/** Curated and Joy sets in display order. */
export const catalogSets: CatalogSet[] = sets.map(set => catalogSetSchema.parse(set));
