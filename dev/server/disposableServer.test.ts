import { readFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';

import { fixturePack, SAMPLE_CLIP_PATH } from '../stub-api';
import { publishWithSampleMedia } from './commands';
import { type DisposableServer, startDisposableServer } from './disposableServer';

let server: DisposableServer;

beforeAll(async () => {
  server = await startDisposableServer();
  await publishWithSampleMedia(server.storage, [fixturePack]);
});

afterAll(() => server.close());

async function waitForMail() {
  const signal = AbortSignal.timeout(60_000);
  while (server.receivedMail.length === 0) {
    await setTimeout(50, undefined, { signal });
  }
}

it('lists the fixture pack exactly as the stub API does', async () => {
  const response = await fetch(`${server.url}/packs?since=4`);

  expect(await response.json()).toEqual([fixturePack]);
});

it('serves the published clip', async () => {
  const response = await fetch(`${server.url}/media/aisle-march-v1`);

  expect(Buffer.from(await response.arrayBuffer())).toEqual(readFileSync(SAMPLE_CLIP_PATH));
});

it('rejects a refused publish with one line', async () => {
  const publish = publishWithSampleMedia(server.storage, [{ ...fixturePack, name: 'Renamed' }]);

  await expect(publish).rejects.toThrow(/^Refused .*travel-break\.json: version: .*$/);
});

it('delivers feedback to the local SMTP server', async () => {
  await fetch(`${server.url}/feedback`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ message: 'Mehr Übungen 🎲', appVersion: '1.0.0', platform: 'ios' }),
  });
  await waitForMail();

  expect(server.receivedMail[0]?.text).toContain('Mehr Übungen 🎲');
});
