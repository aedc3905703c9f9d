export type MediaKind = 'clip' | 'thumbnail';

export type MediaCache = {
  /** Returns the local URI of a completely downloaded file, or null. */
  getCachedUri: (mediaId: string, kind: MediaKind) => string | null;
  /**
   * Downloads a file into the cache and resolves with its local URI. Rejects on failure, after
   * 10 s or when `signal` aborts, and then leaves no partial file.
   */
  downloadFile: (mediaId: string, kind: MediaKind, signal?: AbortSignal) => Promise<string>;
  evictFile: (mediaId: string, kind: MediaKind) => void;
  clearFiles: () => void;
};
