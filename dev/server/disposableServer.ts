import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type Api, type ApiOptions, startApi } from './api';
import { migrateDatabase, type Storage } from './commands';
import { createDisposableDatabase, dropDisposableDatabase } from './database';
import { type Mail, startSmtpServer } from './smtp';

export type DisposableServer = Api & { storage: Storage; receivedMail: Mail[] };

/**
 * Starts the real server, with no pack published, on its own database, media directory and SMTP
 * server. `close` removes all of them.
 */
export async function startDisposableServer(options?: ApiOptions): Promise<DisposableServer> {
  const resources = new AsyncDisposableStack();
  try {
    const databaseUrl = resources.adopt(await createDisposableDatabase(), dropDisposableDatabase);
    await migrateDatabase(databaseUrl);

    const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'pipstep-media-'));
    resources.defer(() => rm(mediaDirectory, { recursive: true }));

    const smtp = await startSmtpServer();
    resources.defer(smtp.close);

    const storage = { databaseUrl, mediaDirectory };
    const api = await startApi(storage, smtp.port, options);
    resources.defer(api.close);

    return {
      ...api,
      storage,
      receivedMail: smtp.receivedMail,
      close: () => resources.disposeAsync(),
    };
  } catch (error) {
    await resources.disposeAsync();
    throw error;
  }
}
