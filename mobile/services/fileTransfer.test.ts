import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createFileTransfer } from './fileTransfer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const fileTransfer = createFileTransfer();
const ZIP_FILE = { name: 'backup.zip', mimeType: 'application/zip' };

beforeEach(() => jest.clearAllMocks());

it('shares the file that the chunks make up, replacing the previous export', async () => {
  await fileTransfer.save(ZIP_FILE, (write) => write(new Uint8Array(9)));
  await fileTransfer.save(ZIP_FILE, async (write) => {
    await write(Uint8Array.of(1, 2));
    await write(Uint8Array.of(3));
  });
  const [uri, options] = jest.mocked(shareAsync).mock.calls[1];
  expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3]);
  expect(options?.mimeType).toBe('application/zip');
});

it('neither shares nor keeps an incomplete file', async () => {
  await expect(fileTransfer.save(ZIP_FILE, () => Promise.reject(new Error('ENOSPC')))).rejects.toThrow(
    'ENOSPC',
  );
  expect(shareAsync).not.toHaveBeenCalled();
  expect(new File(Paths.cache, 'transfers/export/backup.zip').exists).toBe(false);
});

it('rejects when the picker fails', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValueOnce(new Error('ERR_FAILED_TO_READ_DOCUMENT'));
  await expect(fileTransfer.pickZip()).rejects.toThrow('ERR_FAILED_TO_READ_DOCUMENT');
});

it('reads a range of the picked file, and nothing when the picker is cancelled', async () => {
  const file = new File(Paths.cache, 'picked.zip');
  file.create();
  file.write(Uint8Array.of(1, 2, 3, 4));
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ assets: [{ uri: file.uri }], canceled: false } as never)
    .mockResolvedValueOnce({ assets: null, canceled: true });
  const source = (await fileTransfer.pickZip())!;
  expect([source.size, [...(await source.read(1, 2))]]).toEqual([4, [2, 3]]);
  expect(await fileTransfer.pickZip()).toBeUndefined();

  source.release?.();
  expect(new File(Paths.cache, 'transfers/import/backup.zip').exists).toBe(false);
  // On Android the picked file is the user's own.
  expect(new File(Paths.cache, 'picked.zip').exists).toBe(Platform.OS === 'android');
});
