import { getDocumentAsync } from 'expo-document-picker';

import type { FileExchange } from '@/services/files/fileExchange';

export const browserFileExchange: FileExchange = {
  shareJsonFile: async (fileName, json) => {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.click();
    URL.revokeObjectURL(link.href);
  },

  pickFile: async () => {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file ? { byteCount: file.size, readText: () => file.text() } : null;
  },

  // The browser makes no copies.
  deleteCopies: () => undefined,
};
