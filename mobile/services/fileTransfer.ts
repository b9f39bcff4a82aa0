import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileProducer, FileTransfer } from './storeServices';
import { deleteTemporaryFile, TRANSFER_DIRECTORY_NAME } from './temporaryFiles';

/** Android's document providers disagree on a zip's type. */
const ZIP_MIME_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

/** Replaces the previous file in `directoryName`, and leaves no partial one if `fill` rejects. */
async function createTransferFile(
  directoryName: 'export' | 'import',
  name: string,
  fill: (file: File) => Promise<void>,
): Promise<File> {
  const directory = new Directory(Paths.cache, TRANSFER_DIRECTORY_NAME, directoryName);
  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  const file = new File(directory, name);
  try {
    await fill(file);
    return file;
  } catch (error) {
    deleteTemporaryFile(file.uri);
    throw error;
  }
}

/** A file handle's calls are synchronous, so without this no frame or tap would be handled during a transfer. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function writeChunks(file: File, produce: FileProducer): Promise<void> {
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    await produce((chunk) => {
      handle.writeBytes(chunk);
      return yieldToEventLoop();
    });
  } finally {
    handle.close();
  }
}

async function readRange(file: File, offset: number, length: number): Promise<Uint8Array> {
  await yieldToEventLoop();
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export function createFileTransfer(): FileTransfer {
  return {
    async save({ name, mimeType }, produce) {
      // The receiving app may read an export after the share sheet closes, so it is deleted by the next one.
      const file = await createTransferFile('export', name, (output) => writeChunks(output, produce));
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },

    async pickZip() {
      // `File.pickFileAsync` reports every failure as a cancellation. This picker's own copy blocks the main thread.
      const { assets } = await getDocumentAsync({ type: ZIP_MIME_TYPES, copyToCacheDirectory: false });
      if (!assets?.[0]) return undefined;

      const pickedFile = new File(assets[0].uri);
      // iOS supplies a copy that is ours to delete. Android supplies the user's document as a `content:` URI,
      // whose handles leave their descriptors to the garbage collector, which can close one during a read.
      const file = await createTransferFile('import', 'backup.zip', (copy) =>
        Platform.OS === 'ios' ? pickedFile.move(copy) : pickedFile.copy(copy),
      );
      return {
        size: file.size,
        read: (offset, length) => readRange(file, offset, length),
        release: () => deleteTemporaryFile(file.uri),
      };
    },
  };
}
