import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { startApi } from '../server/api';
import { migrateDatabase, publishCatalog } from '../server/commands';
import { createDatabaseIfMissing, getDatabaseUrl } from '../server/database';
import { REPOSITORY_DIRECTORY } from '../server/python';
import { type Mail, startSmtpServer } from '../server/smtp';

const MEDIA_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.artifacts/server-media');

type Ports = { apiPort: number; expoPort: number };

/** Prepares the database, then starts the SMTP server and the API and adds them to `resources`. */
export async function startBackend(
  { apiPort, expoPort }: Ports,
  resources: AsyncDisposableStack,
): Promise<void> {
  const storage = { databaseUrl: getDatabaseUrl(), mediaDirectory: MEDIA_DIRECTORY };
  await createDatabaseIfMissing(storage.databaseUrl);
  await migrateDatabase(storage.databaseUrl);
  await publishCatalog(storage).catch((error: Error) => console.warn(error.message));

  const smtp = await startSmtpServer({ onMail: printMail });
  resources.defer(smtp.close);

  const api = await startApi(storage, smtp.port, {
    host: '0.0.0.0', // Reachable from a phone on the same network.
    port: apiPort,
    corsOrigins: listPreviewOrigins(expoPort),
  });
  resources.defer(api.close);
  console.log(`API: ${api.url}, also on the local network. Feedback mail is printed here.`);
}

function listPreviewOrigins(expoPort: number): string[] {
  const addresses = Object.values(networkInterfaces())
    .flatMap(entries => entries ?? [])
    .filter(entry => entry.family === 'IPv4')
    .map(entry => entry.address);
  return ['localhost', ...addresses].map(host => `http://${host}:${expoPort}`);
}

function printMail({ subject, text }: Mail): void {
  // A terminal would execute control characters in the user's text.
  console.log(`\nMail: ${subject}\n${text}`.replace(/(?![\n\t])\p{Cc}/gu, ''));
}
