import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { CrashReporter } from '@/services/crashReporter/crashReporter';

import type { FileExchange } from './fileExchange';

export function createDeviceFileExchange(crashReporter: CrashReporter): FileExchange {
  const exportDirectory = new Directory(Paths.cache, 'exports');

  // On Android the receiving app can read a file after `shareAsync` resolves, so shared files are
  // deleted at the next launch.
  try {
    if (exportDirectory.exists) {
      exportDirectory.delete();
    }
  } catch (error) {
    crashReporter.recordError(error);
  }

  return {
    shareJsonFile: async (fileName, json) => {
      exportDirectory.create({ idempotent: true });
      const file = new File(exportDirectory, fileName);
      await file.write(json);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },

    pickFile: async () => {
      // Android document providers assign several MIME types to JSON files, so none is filtered.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) {
        return null;
      }

      const file = new File(asset.uri);
      return {
        name: asset.name,
        byteCount: file.size,
        // Unlike `file.text()` on Android, TextDecoder removes a byte order mark.
        readText: async () => new TextDecoder().decode(await file.bytes()),
      };
    },
  };
}
