import { Directory, File, Paths } from 'expo-file-system';

export const TRANSFER_DIRECTORY_NAME = 'transfers';
/** The output directories of expo-camera, expo-image-picker and expo-image-manipulator, and our own. */
const DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator', TRANSFER_DIRECTORY_NAME];

/** Ignores a `uri` outside the cache, which could be the user's original. */
export function deleteTemporaryFile(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Deletes the last export, and any photo that an interrupted capture or restore left in the cache. */
export function deleteAllTemporaryFiles(): Promise<void> | void {
  for (const name of DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
