import { Directory, File, Paths } from 'expo-file-system';

import { runWithTimeout } from '@/services/api/runWithTimeout';
import type { CrashReporter } from '@/services/crashReporter/crashReporter';

import type { MediaCache, MediaKind } from './mediaCache';
import { getMediaFileName, getMediaUrl } from './mediaPaths';

/** expo-file-system exposes the status only in its error message, with a colon on Android. */
const ERROR_STATUS_PATTERN = /response has status:? \d{3}/;

type MediaCacheOptions = {
  baseUrl: string;
  crashReporter: CrashReporter;
};

/** Stores media in the cache directory, which is not backed up and which the system may purge. */
export function createDeviceMediaCache({ baseUrl, crashReporter }: MediaCacheOptions): MediaCache {
  const mediaDirectory = new Directory(Paths.cache, 'media');
  const partialDirectory = new Directory(mediaDirectory, 'partial');
  let downloadCount = 0;

  function getFile(mediaId: string, kind: MediaKind): File {
    return new File(mediaDirectory, getMediaFileName(mediaId, kind));
  }

  function deleteEntry(entry: File | Directory): void {
    try {
      if (entry.exists) {
        entry.delete();
      }
    } catch (error) {
      crashReporter.recordError(error);
    }
  }

  /** Android streams into the target file, so only a complete download is moved to `destination`. */
  async function downloadAtomically(
    url: string,
    destination: File,
    signal: AbortSignal,
  ): Promise<void> {
    downloadCount += 1;
    const partialFile = new File(partialDirectory, `${downloadCount}.part`);
    try {
      partialDirectory.create({ idempotent: true, intermediates: true });
      // Moving changes the uri of `downloadedFile`; `partialFile` keeps the path to clean up.
      const downloadedFile = await File.downloadFileAsync(url, partialFile, { signal });
      if (signal.aborted) {
        throw new Error(`GET ${url} completed after it was aborted`);
      }
      if (downloadedFile.size === 0) {
        throw new Error(`GET ${url} returned an empty body`);
      }
      // A concurrent download may have finished first, and its file may be playing.
      if (!destination.exists) {
        downloadedFile.moveSync(destination);
      }
    } catch (error) {
      if (ERROR_STATUS_PATTERN.test(String(error))) {
        crashReporter.recordError(error);
      }
      throw error;
    } finally {
      deleteEntry(partialFile);
    }
  }

  // A process that is killed during a download leaves its partial file.
  deleteEntry(partialDirectory);

  return {
    getCachedUri: (mediaId, kind) => {
      const file = getFile(mediaId, kind);
      return file.exists ? file.uri : null;
    },
    downloadFile: async (mediaId, kind, callerSignal) => {
      const url = getMediaUrl(baseUrl, mediaId, kind);
      const file = getFile(mediaId, kind);
      await runWithTimeout(signal => downloadAtomically(url, file, signal), callerSignal);
      return file.uri;
    },
    evictFile: (mediaId, kind) => deleteEntry(getFile(mediaId, kind)),
    clearFiles: () => deleteEntry(mediaDirectory),
  };
}
