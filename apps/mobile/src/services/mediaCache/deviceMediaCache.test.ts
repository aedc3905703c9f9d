import { File, fileContents, resetFileSystem, writeFile } from '@test/fakes/fakeExpoFileSystem';
import { createFakeCrashReporter } from '@test/fakes/recordingFakes';

import { createDeviceMediaCache } from './deviceMediaCache';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/fakeExpoFileSystem'));

function createCache(baseUrl = 'https://api.test') {
  const crashReporter = createFakeCrashReporter();
  return { crashReporter, cache: createDeviceMediaCache({ baseUrl, crashReporter }) };
}

/** As on Android: writes into the target before it settles, and can miss a cancellation. */
function stubDownload({ body = 'video', delayMs = 0, errorMessage = '' } = {}) {
  File.downloadFileAsync.mockImplementation(async (_url, target) => {
    writeFile(target.uri, body);
    if (delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    if (errorMessage) {
      throw new Error(errorMessage);
    }
    return new File(target.uri);
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  resetFileSystem();
  stubDownload();
});
afterEach(() => jest.useRealTimers());

it.each([
  ['clip', 'https://api.test/media/squat'],
  ['thumbnail', 'https://api.test/media/squat/thumb'],
] as const)('requests a %s from %s', async (kind, expectedUrl) => {
  await createCache().cache.downloadFile('squat', kind);

  expect(File.downloadFileAsync.mock.lastCall?.[0]).toBe(expectedUrl);
});

it('accepts a baseUrl with a trailing slash', async () => {
  await createCache('https://api.test/v1/').cache.downloadFile('squat', 'clip');

  expect(File.downloadFileAsync.mock.lastCall?.[0]).toBe('https://api.test/v1/media/squat');
});

it.each([
  ['clip', 'file:///cache/media/squat.mp4'],
  ['thumbnail', 'file:///cache/media/squat.webp'],
] as const)('saves a %s as %s', async (kind, expectedUri) => {
  const uri = await createCache().cache.downloadFile('squat', kind);

  expect(uri).toBe(expectedUri);
  expect([...fileContents.keys()]).toEqual([expectedUri]);
});

it('finds a downloaded file after a restart', async () => {
  await createCache().cache.downloadFile('squat', 'clip');

  expect(createCache().cache.getCachedUri('squat', 'clip')).toBe('file:///cache/media/squat.mp4');
});

it('returns null after the system purged the cache', async () => {
  const { cache } = createCache();
  await cache.downloadFile('squat', 'clip');

  resetFileSystem();

  expect(cache.getCachedUri('squat', 'clip')).toBeNull();
});

it('returns null while a download is in progress', () => {
  const { cache } = createCache();
  stubDownload({ delayMs: 1_000 });

  void cache.downloadFile('squat', 'clip');

  expect(cache.getCachedUri('squat', 'clip')).toBeNull();
});

it('keeps one file after concurrent downloads of the same clip', async () => {
  const { cache } = createCache();

  await Promise.all([cache.downloadFile('squat', 'clip'), cache.downloadFile('squat', 'clip')]);

  expect([...fileContents.keys()]).toEqual(['file:///cache/media/squat.mp4']);
});

it('leaves no file after an interrupted download', async () => {
  stubDownload({ errorMessage: 'Connection reset' });

  await expect(createCache().cache.downloadFile('squat', 'clip')).rejects.toThrow('reset');

  expect(fileContents.size).toBe(0);
});

it('leaves no file after an empty response', async () => {
  stubDownload({ body: '' });

  await expect(createCache().cache.downloadFile('squat', 'clip')).rejects.toThrow('empty body');

  expect(fileContents.size).toBe(0);
});

it('leaves no file when the native download completes after the timeout', async () => {
  stubDownload({ delayMs: 15_000 });
  const download = createCache().cache.downloadFile('squat', 'clip');

  jest.advanceTimersByTime(10_000);
  await expect(download).rejects.toThrow('timed out');
  await jest.advanceTimersByTimeAsync(5_000);

  expect(fileContents.size).toBe(0);
});

it('deletes the partial file of a killed process at startup', () => {
  stubDownload({ delayMs: 1_000 });
  void createCache().cache.downloadFile('squat', 'clip');

  createCache();

  expect(fileContents.size).toBe(0);
});

it('cancels the native download when signal aborts', async () => {
  const controller = new AbortController();
  stubDownload({ delayMs: 1_000 });
  const download = createCache().cache.downloadFile('squat', 'clip', controller.signal);

  controller.abort();

  await expect(download).rejects.toThrow('aborted');
  expect(File.downloadFileAsync.mock.lastCall?.[2].signal.aborted).toBe(true);
});

it.each([
  ['response has status: 500', 1],
  ['response has status 404', 1],
  ['Unable to resolve host', 0],
])('reports the failure %p %i time(s)', async (errorMessage, expectedCount) => {
  const { cache, crashReporter } = createCache();
  stubDownload({ errorMessage });

  await expect(cache.downloadFile('squat', 'clip')).rejects.toThrow(errorMessage);

  expect(crashReporter.errors).toHaveLength(expectedCount);
});

it('evicts only the given kind', async () => {
  const { cache } = createCache();
  await cache.downloadFile('squat', 'clip');
  await cache.downloadFile('squat', 'thumbnail');

  cache.evictFile('squat', 'clip');

  expect([...fileContents.keys()]).toEqual(['file:///cache/media/squat.webp']);
});

it('holds only later downloads after clearFiles', async () => {
  const { cache } = createCache();
  await cache.downloadFile('squat', 'clip');

  cache.clearFiles();
  await cache.downloadFile('plank', 'clip');

  expect([...fileContents.keys()]).toEqual(['file:///cache/media/plank.mp4']);
});
