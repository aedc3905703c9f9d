import { clear, createStore, del, entries, set } from 'idb-keyval';

import { runWithTimeout } from '@/services/api/runWithTimeout';
import type { MediaCache } from '@/services/mediaCache/mediaCache';
import { getMediaFileName, getMediaUrl } from '@/services/mediaCache/mediaPaths';

const blobStore = createStore('pipstep-media', 'blobs');

async function fetchBlob(url: string, signal: AbortSignal): Promise<Blob> {
  // The HTTP cache would serve evicted files while offline, which hides the offline states.
  const response = await fetch(url, { signal, cache: 'no-store' });
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return response.blob();
}

/** Stores media in IndexedDB and exposes it through object URLs. */
export async function createBrowserMediaCache(baseUrl: string): Promise<MediaCache> {
  const storedBlobs = await entries<string, Blob>(blobStore);
  const objectUrls = new Map(
    storedBlobs.map(([fileName, blob]) => [fileName, URL.createObjectURL(blob)]),
  );

  return {
    getCachedUri: (mediaId, kind) => objectUrls.get(getMediaFileName(mediaId, kind)) ?? null,

    downloadFile: async (mediaId, kind, callerSignal) => {
      const url = getMediaUrl(baseUrl, mediaId, kind);
      const fileName = getMediaFileName(mediaId, kind);
      const blob = await runWithTimeout(signal => fetchBlob(url, signal), callerSignal);
      await set(fileName, blob, blobStore);
      const objectUrl = objectUrls.get(fileName) ?? URL.createObjectURL(blob);
      objectUrls.set(fileName, objectUrl);
      return objectUrl;
    },

    evictFile: (mediaId, kind) => {
      const fileName = getMediaFileName(mediaId, kind);
      objectUrls.delete(fileName);
      del(fileName, blobStore).catch(console.error);
    },

    clearFiles: () => {
      objectUrls.clear();
      clear(blobStore).catch(console.error);
    },
  };
}
