import { useQuery } from '@tanstack/react-query';

import type { MediaKind } from '@/services/mediaCache/mediaCache';

import { useAppContext } from './useAppContext';

export type MediaFile = {
  /** Null while the file downloads, and when it is unavailable. */
  uri: string | null;
  isLoading: boolean;
  /** Removes a file that cannot be decoded, so that its next view downloads it again. */
  evictFile: () => void;
};

/** Returns the cached file at once, or downloads it into the cache. */
export function useMediaFile(mediaId: string, kind: MediaKind): MediaFile {
  const { services, queryClient } = useAppContext();
  const { mediaCache } = services;
  const queryKey = ['media', mediaId, kind];
  const { data, isPending } = useQuery<string | null>({
    queryKey,
    // Each mount runs this again, because the system may purge the cache directory at any time.
    queryFn: () => mediaCache.getCachedUri(mediaId, kind) ?? mediaCache.downloadFile(mediaId, kind),
    initialData: () => mediaCache.getCachedUri(mediaId, kind) ?? undefined,
  });

  function evictFile(): void {
    mediaCache.evictFile(mediaId, kind);
    queryClient.setQueryData(queryKey, null);
  }

  return { uri: data ?? null, isLoading: isPending, evictFile };
}
