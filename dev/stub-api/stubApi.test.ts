import { readFileSync } from 'node:fs';

import {
  fixturePack,
  SAMPLE_CLIP_PATH,
  SAMPLE_THUMBNAIL_PATH,
  startStubApi,
  type StubApi,
} from '.';

let stubApi: StubApi;

beforeEach(async () => {
  stubApi = await startStubApi();
});

afterEach(() => stubApi.close());

it('lists the fixture pack when since is below its version', async () => {
  const response = await fetch(`${stubApi.url}/packs?since=4`);

  expect(await response.json()).toEqual([fixturePack]);
});

it('lists no pack when since equals its version', async () => {
  const response = await fetch(`${stubApi.url}/packs?since=5`);

  expect(await response.json()).toEqual([]);
});

it('serves the sample clip for any mediaId', async () => {
  const response = await fetch(`${stubApi.url}/media/any-id`);

  expect(Buffer.from(await response.arrayBuffer())).toEqual(readFileSync(SAMPLE_CLIP_PATH));
});

it('serves the sample thumbnail for any mediaId', async () => {
  const response = await fetch(`${stubApi.url}/media/any-id/thumb`);

  expect(Buffer.from(await response.arrayBuffer())).toEqual(readFileSync(SAMPLE_THUMBNAIL_PATH));
});

it('records feedback', async () => {
  const feedback = { message: 'More yoga', appVersion: '1.0.0', platform: 'ios' };

  await fetch(`${stubApi.url}/feedback`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(feedback),
  });

  expect(stubApi.receivedFeedback).toEqual([feedback]);
});

it('allows any origin', async () => {
  const response = await fetch(`${stubApi.url}/packs`);

  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
});

it('answers 500 when hasServerError is on', async () => {
  stubApi.faults.hasServerError = true;

  const response = await fetch(`${stubApi.url}/packs`);

  expect(response.status).toBe(500);
});

it('lets a client time out when delayMs exceeds its timeout', async () => {
  stubApi.faults.delayMs = 3_600_000;

  const request = fetch(`${stubApi.url}/packs`, { signal: AbortSignal.timeout(200) });

  await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
});

it('sends invalid JSON when hasMalformedBody is on', async () => {
  stubApi.faults.hasMalformedBody = true;

  const response = await fetch(`${stubApi.url}/packs`);

  await expect(response.json()).rejects.toMatchObject({ name: 'SyntaxError' });
});

it('closes the connection mid-body when hasInterruptedBody is on', async () => {
  stubApi.faults.hasInterruptedBody = true;

  const response = await fetch(`${stubApi.url}/media/any-id`);

  await expect(response.arrayBuffer()).rejects.toThrow('terminated');
});
