import { resolve } from 'node:path';

const TOOL_DIRECTORY = resolve(import.meta.dirname, '../..');
const REPOSITORY_DIRECTORY = resolve(TOOL_DIRECTORY, '../..');

export const POSE_DIRECTORY = resolve(TOOL_DIRECTORY, 'poses');
export const FINGERPRINT_DIRECTORY = resolve(TOOL_DIRECTORY, 'fingerprints');
export const PACK_DIRECTORY = resolve(REPOSITORY_DIRECTORY, 'packages/catalog/packs');
export const MEDIA_DIRECTORY = resolve(REPOSITORY_DIRECTORY, 'packages/catalog/media');
export const PREVIEW_DIRECTORY = resolve(REPOSITORY_DIRECTORY, '.artifacts/clips');
