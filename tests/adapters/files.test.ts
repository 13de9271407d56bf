import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from '@/adapters/files';

const mockWrite = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: Object.assign(
    jest.fn((directory, name) => ({ uri: `${directory}/${name}`, create: jest.fn(), write: mockWrite })),
    { pickFileAsync: jest.fn() },
  ),
}));

test('cancelling the picker gives no file', async () => {
  (File.pickFileAsync as jest.Mock).mockResolvedValue({ result: null, canceled: true });

  expect(await files.pickFile()).toBeNull();
});

test('a shared file is written to the cache and handed to the share sheet', async () => {
  const bytes = new Uint8Array([1, 2]);

  await files.shareFile({ name: 'catalog.csv', mimeType: 'text/csv', bytes });

  expect(mockWrite).toHaveBeenCalledWith(bytes);
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/catalog.csv', { mimeType: 'text/csv' });
});
