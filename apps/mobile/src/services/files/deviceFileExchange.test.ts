import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { Directory, fileContents, resetFileSystem } from '@test/fakes/fakeExpoFileSystem';
import { createFakeCrashReporter } from '@test/fakes/recordingFakes';

import { createDeviceFileExchange } from './deviceFileExchange';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/fakeExpoFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const createFileExchange = () => createDeviceFileExchange(createFakeCrashReporter());

function stubPickedDocument(content: string) {
  const uri = 'file:///cache/DocumentPicker/copy.json';
  fileContents.set(uri, content);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'backup.json', lastModified: 0 }],
  });
}

beforeEach(resetFileSystem);

it('writes the JSON to a file with the given name', async () => {
  await createFileExchange().shareJsonFile('backup.json', '{"version":1}');

  expect(fileContents.get('file:///cache/exports/backup.json')).toBe('{"version":1}');
});

it('opens the share sheet with the JSON type of both platforms', async () => {
  await createFileExchange().shareJsonFile('backup.json', '{}');

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/exports/backup.json', {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

it('deletes shared files at the next launch', async () => {
  await createFileExchange().shareJsonFile('backup.json', '{}');

  createFileExchange();

  expect(fileContents.size).toBe(0);
});

it('resolves with null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createFileExchange().pickFile()).toBeNull();
});

it('returns the size in bytes of the picked file', async () => {
  stubPickedDocument('"é"');

  expect(await createFileExchange().pickFile()).toMatchObject({
    byteCount: 4,
  });
});

it('decodes UTF-8 without the byte order mark', async () => {
  stubPickedDocument('\uFEFF"Größe 🎲"');

  const file = await createFileExchange().pickFile();

  expect(await file?.readText()).toBe('"Größe 🎲"');
});

it('deletes the copy of a picked file', () => {
  const fileExchange = createFileExchange();
  new Directory('file:///cache/DocumentPicker').create();
  stubPickedDocument('{}');

  fileExchange.deleteCopies();

  expect(fileContents.size).toBe(0);
});
