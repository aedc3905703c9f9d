import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { CrashReporter } from '@/services/crashReporter/crashReporter';

import type { FileExchange } from './fileExchange';

export function createDeviceFileExchange(crashReporter: CrashReporter): FileExchange {
  const exportDirectory = new Directory(Paths.cache, 'exports');
  // expo-document-picker copies each picked file here.
  const importDirectory = new Directory(Paths.cache, 'DocumentPicker');

  function deleteCopies(): void {
    try {
      for (const directory of [exportDirectory, importDirectory].filter(({ exists }) => exists)) {
        directory.delete();
      }
    } catch (error) {
      crashReporter.recordError(error);
    }
  }

  // On Android the receiving app can read a file after `shareAsync` resolves, so copies are deleted
  // at the next launch.
  deleteCopies();

  return {
    deleteCopies,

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
        byteCount: file.size,
        // Unlike `file.text()` on Android, TextDecoder removes a byte order mark.
        readText: async () => new TextDecoder().decode(await file.bytes()),
      };
    },
  };
}
