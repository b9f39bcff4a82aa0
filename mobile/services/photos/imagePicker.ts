import { File } from 'expo-file-system';
import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import type { ImagePicker, PickedImage } from './picker';
import { readTagSets } from './readTags';

async function readPickerResult({ assets }: ImagePickerResult): Promise<PickedImage[]> {
  const { DOMParser, onErrorStopParsing } = await import('@xmldom/xmldom');
  const domParser = new DOMParser({ onError: onErrorStopParsing });
  const images: PickedImage[] = [];
  for (const { uri, exif } of assets ?? []) {
    // The picker's tags omit XMP and, on Android, the UTC offset. They remain when iOS re-encodes the file.
    const fileTagSets = await readTagSets(() => new File(uri).arrayBuffer(), domParser);
    images.push({ uri, tagSets: [...fileTagSets, exif ?? {}] });
  }
  return images;
}

export const imagePicker: ImagePicker = {
  async pickImages(allowsMultipleSelection) {
    // No `selectionLimit`: Android's older picker cannot show it, and the module then drops the excess silently.
    return readPickerResult(
      await launchImageLibraryAsync({ mediaTypes: ['images'], exif: true, allowsMultipleSelection }),
    );
  },
  async recoverImages() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) throw new Error(`${result.code}: ${result.message}`);
    return result ? readPickerResult(result) : [];
  },
};
