import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import {
  Directory,
  File,
  Paths,
  registerFileSystemHooks,
} from '@test/node-file-system';

import { expoFileGateway } from '../expo-file-gateway';
import { expoPrinter } from '../expo-printer';

jest.mock('expo-file-system', () =>
  jest.requireActual('@test/node-file-system'),
);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

registerFileSystemHooks();

function writeCacheFile(directoryName: string, text: string): File {
  new Directory(Paths.cache, directoryName).create({ idempotent: true });
  const file = new File(Paths.cache, directoryName, 'random-name');
  file.write(text);
  return file;
}

function mockPickedFile(text: string): File {
  const file = writeCacheFile('DocumentPicker', text);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [
      {
        uri: file.uri,
        name: 'transfer',
        mimeType: 'application/octet-stream',
        lastModified: 0,
      },
    ],
  });
  return file;
}

function readSharedFile(): Promise<string> {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]).text();
}

test('a shorter export under the same name keeps none of the earlier rows', async () => {
  await expoFileGateway.shareTextFile({
    name: 'log.csv',
    mimeType: 'text/csv',
    text: 'row\n'.repeat(50),
  });
  await expoFileGateway.shareTextFile({
    name: 'log.csv',
    mimeType: 'text/csv',
    text: 'row\n'.repeat(5),
  });

  expect(await readSharedFile()).toBe('row\n'.repeat(5));
});

test('a file of any type can be picked, and its cached copy is deleted', async () => {
  const cachedCopy = mockPickedFile('A');

  expect(await expoFileGateway.pickFile(1)).toEqual({
    status: 'picked',
    name: 'transfer',
    bytes: Uint8Array.of(65),
  });
  expect(getDocumentAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ type: '*/*' }),
  );
  expect(cachedCopy.exists).toBe(false);
});

test('a file over the limit is refused although the picker reports no size', async () => {
  mockPickedFile('AB');

  expect(await expoFileGateway.pickFile(1)).toEqual({ status: 'too-large' });
});

test('a cancelled picker is not an error', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await expoFileGateway.pickFile(1)).toEqual({ status: 'cancelled' });
});

test('a second report of the same name replaces the first', async () => {
  jest.mocked(printToFileAsync).mockImplementation(async (options) => ({
    uri: writeCacheFile('Print', options?.html ?? '').uri,
    numberOfPages: 1,
  }));
  for (const html of ['first', 'second'])
    await expoPrinter.sharePdf({
      html,
      fileName: 'report.pdf',
      pageSize: { width: 595, height: 842 },
    });

  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/\/report\.pdf$/),
    { mimeType: 'application/pdf' },
  );
  expect(await readSharedFile()).toBe('second');
});

test.each([
  [0, true],
  [Infinity, false],
])(
  'after deleting files modified before %d, new ones exist: %s',
  async (modifiedBefore, expected) => {
    const files = ['Shared', 'Print', 'DocumentPicker'].map((directoryName) =>
      writeCacheFile(directoryName, ''),
    );
    await expoFileGateway.deleteTemporaryFiles(modifiedBefore);

    expect(files.map((file) => file.exists)).toEqual([
      expected,
      expected,
      expected,
    ]);
  },
);
