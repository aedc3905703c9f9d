import { copyFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { test as base } from '@playwright/test';

import { type DisposableServer, startDisposableServer } from '../../dev/server/disposableServer';
import { runPython } from '../../dev/server/python';
import { fixturePack } from '../../dev/stub-api/fixtures';
import { MEDIA_DIRECTORY } from './catalog';

/** Gives each test the real server on an empty database. */
export const test = base.extend<{ server: DisposableServer }>({
  server: async ({ baseURL }, provide) => {
    const server = await startDisposableServer({ corsOrigins: [String(baseURL)] });
    await provide(server);
    await server.close();
  },
});

/** Publishes "Travel Break" with the catalog's squat clip under each of its media ids. */
export async function publishFixturePack({ storage }: DisposableServer): Promise<void> {
  const packPath = test.info().outputPath(`${fixturePack.id}.json`);
  const sourceDirectory = path.dirname(packPath);
  await writeFile(packPath, JSON.stringify(fixturePack));
  for (const mediaId of fixturePack.mediaIds) {
    for (const extension of ['mp4', 'webp']) {
      await copyFile(
        path.join(MEDIA_DIRECTORY, `squat-v1.${extension}`),
        path.join(sourceDirectory, `${mediaId}.${extension}`),
      );
    }
  }
  await runPython(['-m', 'app', 'publish', '--media', sourceDirectory, packPath], {
    DATABASE_URL: storage.databaseUrl,
    MEDIA_DIRECTORY: storage.mediaDirectory,
  });
}
