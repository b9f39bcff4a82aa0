import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createFakeStoreServices } from '../../test/fakes/storeServices';
import { deleteAllData } from '../store/backups';
import { createStore } from '../store/createStore';
import { createFileTransfer } from './fileTransfer';
import { deleteAllTemporaryFiles, deleteTemporaryFile } from './temporaryFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createFile(...path: ConstructorParameters<typeof File>): File {
  const file = new File(...path);
  file.create({ intermediates: true });
  return file;
}

it('deletes a file only if it is in the cache', () => {
  const files = [createFile(Paths.cache, 'Camera/leaf.jpg'), createFile(Paths.document, 'leaf.jpg')];
  for (const { uri } of files) deleteTemporaryFile(uri);
  expect(files.map((file) => file.exists)).toEqual([false, true]);
});

it('leaves no export or picked photo after "Delete all my data"', async () => {
  await createFileTransfer().save({ name: 'finds.csv', mimeType: 'text/csv' }, (write) =>
    write(Uint8Array.of(1)),
  );
  const files = [
    new File(jest.mocked(shareAsync).mock.calls[0][0]),
    createFile(Paths.cache, 'ImagePicker/leaf.heic'),
  ];
  expect(files.map((file) => file.exists)).toEqual([true, true]);

  await createStore({ ...createFakeStoreServices(), deleteAllTemporaryFiles }).dispatch(deleteAllData());
  expect(files.map((file) => file.exists)).toEqual([false, false]);
});
