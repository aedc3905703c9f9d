import { fixturePack, startStubApi, type StubApi } from '@dev/stub-api';
import { createFakeCrashReporter, type FakeCrashReporter } from '@test/fakes/recordingFakes';

import type { ApiClient, Feedback } from './apiClient';
import { createApiClient } from './createApiClient';

const FEEDBACK: Feedback = { message: 'More yoga 🧘', appVersion: '1.0.0', platform: 'ios' };

let stubApi: StubApi;
let crashReporter: FakeCrashReporter;
let client: ApiClient;

beforeEach(async () => {
  stubApi = await startStubApi();
  crashReporter = createFakeCrashReporter();
  client = createApiClient({ baseUrl: stubApi.url, crashReporter });
});

afterEach(async () => {
  jest.useRealTimers();
  await stubApi.close();
});

describe('fetchPacks', () => {
  it('returns the packs and the next since value', async () => {
    stubApi.packs = [{ ...fixturePack, version: 9 }];

    expect(await client.fetchPacks(0)).toEqual({ packs: stubApi.packs, nextSince: 9 });
  });

  it('sends since as a query parameter', async () => {
    await client.fetchPacks(4);

    expect(stubApi.receivedRequests).toEqual(['GET /packs?since=4']);
  });

  it('reports an invalid pack without rejecting', async () => {
    stubApi.packs = [{ ...fixturePack, id: '../outside' }];

    expect(await client.fetchPacks(0)).toEqual({ packs: [], nextSince: 0 });
    expect(crashReporter.errors).toMatchObject([
      { message: 'GET /packs?since=0 returned an invalid value at 0.id' },
    ]);
  });

  it('rejects and reports a malformed body', async () => {
    stubApi.faults.hasMalformedBody = true;

    await expect(client.fetchPacks(0)).rejects.toThrow('not a JSON array');

    expect(crashReporter.errors).toHaveLength(1);
  });

  it('rejects without a report when the connection closes during the body', async () => {
    stubApi.faults.hasInterruptedBody = true;

    await expect(client.fetchPacks(0)).rejects.toThrow();

    expect(crashReporter.errors).toEqual([]);
  });
});

describe('sendFeedback', () => {
  it('posts the message, appVersion and platform', async () => {
    await client.sendFeedback(FEEDBACK);

    expect(stubApi.receivedFeedback).toEqual([FEEDBACK]);
  });
});

describe.each([
  ['GET /packs', () => client.fetchPacks(0)],
  ['POST /feedback', () => client.sendFeedback(FEEDBACK)],
])('%s', (requestName, sendRequest) => {
  it('rejects and reports status 500', async () => {
    stubApi.faults.hasServerError = true;

    await expect(sendRequest()).rejects.toThrow('status 500');

    expect(crashReporter.errors).toMatchObject([{ message: `${requestName} returned status 500` }]);
  });

  it('is not retried', async () => {
    stubApi.faults.hasServerError = true;

    await expect(sendRequest()).rejects.toThrow();

    expect(stubApi.receivedRequests).toHaveLength(1);
  });

  it('rejects without a report when the connection is refused', async () => {
    await stubApi.close();

    await expect(sendRequest()).rejects.toThrow();

    expect(crashReporter.errors).toEqual([]);
  });

  it('rejects without a report after 10 s', async () => {
    jest.useFakeTimers();
    stubApi.faults.delayMs = 60_000;
    const response = sendRequest();

    jest.advanceTimersByTime(10_000);

    await expect(response).rejects.toThrow('timed out');
    expect(crashReporter.errors).toEqual([]);
  });
});
