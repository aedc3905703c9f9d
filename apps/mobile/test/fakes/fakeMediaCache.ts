import type { MediaCache, MediaKind } from '@/services/mediaCache/mediaCache';

export type FakeMediaCache = MediaCache & {
  /** URIs of the form `file:///media/<mediaId>.mp4` or `.webp`. */
  cachedUris: Set<string>;
  isOffline: boolean;
  /** The duration of each download. */
  delayMs: number;
};

function getUri(mediaId: string, kind: MediaKind): string {
  return `file:///media/${mediaId}.${kind === 'clip' ? 'mp4' : 'webp'}`;
}

export function createFakeMediaCache(): FakeMediaCache {
  const mediaCache: FakeMediaCache = {
    cachedUris: new Set(),
    isOffline: false,
    delayMs: 0,

    getCachedUri: (mediaId, kind) => {
      const uri = getUri(mediaId, kind);
      return mediaCache.cachedUris.has(uri) ? uri : null;
    },

    downloadFile: async (mediaId, kind, signal) => {
      if (mediaCache.delayMs > 0) {
        await new Promise<void>(resolve => setTimeout(resolve, mediaCache.delayMs));
      }
      if (mediaCache.isOffline) {
        throw new Error('downloadFile failed: isOffline is true');
      }
      if (signal?.aborted) {
        throw new Error('downloadFile failed: signal is aborted');
      }
      const uri = getUri(mediaId, kind);
      mediaCache.cachedUris.add(uri);
      return uri;
    },

    evictFile: (mediaId, kind) => {
      mediaCache.cachedUris.delete(getUri(mediaId, kind));
    },

    clearFiles: () => mediaCache.cachedUris.clear(),
  };
  return mediaCache;
}
