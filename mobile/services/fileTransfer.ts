import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileTransfer } from './storeServices';
import { deleteTemporaryFile, TRANSFER_DIRECTORY_NAME } from './temporaryFiles';

/** Android's document providers disagree on a zip's type. */
const ZIP_MIME_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

function createEmptyDirectory(name: 'export' | 'import'): Directory {
  const directory = new Directory(Paths.cache, TRANSFER_DIRECTORY_NAME, name);
  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  return directory;
}

export const fileTransfer: FileTransfer = {
  async save({ name, mimeType }, produce) {
    // The receiving app may read an export after the share sheet closes, so it is deleted by the next one.
    const file = new File(createEmptyDirectory('export'), name);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    try {
      await produce((chunk) => handle.writeBytes(chunk));
    } finally {
      handle.close();
    }
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  async pickZip() {
    const { result: pickedFile } = await File.pickFileAsync({ mimeTypes: ZIP_MIME_TYPES });
    if (!pickedFile) return undefined;

    const file = new File(createEmptyDirectory('import'), 'backup.zip');
    // iOS supplies a copy that is ours to delete. Android supplies the user's document as a `content:` URI,
    // whose handles leave their descriptors to the garbage collector, which can close one during a read.
    await (Platform.OS === 'ios' ? pickedFile.move(file) : pickedFile.copy(file));
    return {
      size: file.size,
      release: () => deleteTemporaryFile(file.uri),
      read(offset, length) {
        const handle = file.open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          return Promise.resolve(handle.readBytes(length));
        } finally {
          handle.close();
        }
      },
    };
  },
};
