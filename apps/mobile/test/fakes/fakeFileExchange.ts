import type { FileExchange, PickedFile } from '@/services/files/fileExchange';

export type FakeFileExchange = FileExchange & {
  sharedFiles: { fileName: string; json: string }[];
  /** The result of `pickFile`; null is a cancelled picker. */
  nextPickedFile: PickedFile | null;
};

export function buildPickedFile(text: string, name = 'backup.json'): PickedFile {
  return { name, byteCount: new TextEncoder().encode(text).length, readText: async () => text };
}

export function createFakeFileExchange(): FakeFileExchange {
  const files: FakeFileExchange = {
    sharedFiles: [],
    nextPickedFile: null,

    shareJsonFile: async (fileName, json) => {
      files.sharedFiles.push({ fileName, json });
    },
    pickFile: async () => files.nextPickedFile,
  };
  return files;
}
