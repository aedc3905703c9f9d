import type { FileExchange, PickedFile } from '@/services/files/fileExchange';

export type FakeFileExchange = FileExchange & {
  sharedFiles: { fileName: string; json: string }[];
  /** The number of shared files that the app still has a copy of. */
  copyCount: number;
  /** The result of `pickFile`; null is a cancelled picker. */
  nextPickedFile: PickedFile | null;
};

export function buildPickedFile(text: string): PickedFile {
  return { byteCount: new TextEncoder().encode(text).length, readText: async () => text };
}

export function createFakeFileExchange(): FakeFileExchange {
  const files: FakeFileExchange = {
    sharedFiles: [],
    copyCount: 0,
    nextPickedFile: null,

    shareJsonFile: async (fileName, json) => {
      files.sharedFiles.push({ fileName, json });
      files.copyCount += 1;
    },
    pickFile: async () => files.nextPickedFile,
    deleteCopies: () => {
      files.copyCount = 0;
    },
  };
  return files;
}
