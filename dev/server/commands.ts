import { copyFile, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type Pack, SAMPLE_CLIP_PATH, SAMPLE_THUMBNAIL_PATH } from '../stub-api/fixtures';
import { REPOSITORY_DIRECTORY, runPython } from './python';

const CATALOG_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'packages/catalog');

export type Storage = { databaseUrl: string; mediaDirectory: string };

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runPython(['-m', 'app', 'migrate'], { DATABASE_URL: databaseUrl });
}

export async function listCatalogPackPaths(): Promise<string[]> {
  const directory = path.join(CATALOG_DIRECTORY, 'packs');
  const fileNames = await readdir(directory);
  return fileNames.filter(name => name.endsWith('.json')).map(name => path.join(directory, name));
}

/** Publishes `packages/catalog` with its own media. */
export async function publishCatalog(storage: Storage): Promise<void> {
  await publishFiles(storage, await listCatalogPackPaths(), path.join(CATALOG_DIRECTORY, 'media'));
}

/** Publishes `packs` with the sample clip and thumbnail under each of their media ids. */
export async function publishWithSampleMedia(storage: Storage, packs: Pack[]): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'pipstep-packs-'));
  try {
    const packPaths = await Promise.all(packs.map(pack => writePackFiles(directory, pack)));
    await publishFiles(storage, packPaths, directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

async function writePackFiles(directory: string, pack: Pack): Promise<string> {
  for (const mediaId of pack.mediaIds) {
    await copyFile(SAMPLE_CLIP_PATH, path.join(directory, `${mediaId}.mp4`));
    await copyFile(SAMPLE_THUMBNAIL_PATH, path.join(directory, `${mediaId}.webp`));
  }
  const packPath = path.join(directory, `${pack.id}.json`);
  await writeFile(packPath, JSON.stringify(pack));
  return packPath;
}

async function publishFiles(
  storage: Storage,
  packPaths: string[],
  sourceDirectory: string,
): Promise<void> {
  await runPython(['-m', 'app', 'publish', '--media', sourceDirectory, ...packPaths], {
    DATABASE_URL: storage.databaseUrl,
    MEDIA_DIRECTORY: storage.mediaDirectory,
  });
}
