import { type Pack, packSchema } from '@pipstep/catalog';
import * as z from 'zod/mini';

import type { PackUpdate } from './apiClient';
import { ResponseError } from './responseError';

const packVersionSchema = z.object({ version: packSchema.shape.version });

type ParsedPackResponse = PackUpdate & {
  /** One error for each invalid pack. */
  errors: ResponseError[];
};

function parseJsonArray(body: string): unknown[] {
  try {
    return z.array(z.unknown()).parse(JSON.parse(body));
  } catch {
    throw new ResponseError('GET /packs returned a body that is not a JSON array');
  }
}

/** Validates each pack on its own, so that an invalid pack does not block the others. */
export function parsePackResponse(body: string, since: number): ParsedPackResponse {
  const packs: Pack[] = [];
  const errors: ResponseError[] = [];
  let lowestInvalidVersion = Infinity;

  for (const [index, item] of parseJsonArray(body).entries()) {
    const result = packSchema.safeParse(item);
    if (result.success) {
      packs.push(result.data);
      continue;
    }
    // An unreadable version could be any value above `since`, so `since` must not advance.
    const version = packVersionSchema.safeParse(item).data?.version ?? since;
    lowestInvalidVersion = Math.min(lowestInvalidVersion, version);
    const path = [index, ...(result.error.issues[0]?.path ?? [])].join('.');
    errors.push(
      new ResponseError(`GET /packs?since=${since} returned an invalid value at ${path}`),
    );
  }

  const acceptedVersions = packs
    .map(pack => pack.version)
    .filter(version => version < lowestInvalidVersion);
  return { packs, errors, nextSince: Math.max(since, ...acceptedVersions) };
}
