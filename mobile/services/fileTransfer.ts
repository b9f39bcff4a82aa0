import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileTransfer } from './storeServices';

/** Android's document providers disagree on a zip's type. */
const ZIP_MIME_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

export const fileTransfer: FileTransfer = {
  async save({ name, mimeType }, produce) {
    // The receiving app may read an export after the share sheet closes, so it is deleted by the next one.
    const directory = new Directory(Paths.cache, 'exports');
    if (directory.exists) directory.delete();
    directory.create();

    const file = new File(directory, name);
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
    const { result: file } = await File.pickFileAsync({ mimeTypes: ZIP_MIME_TYPES });
    if (!file) return undefined;
    return {
      size: file.size,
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
